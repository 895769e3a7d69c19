import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Phone } from './Phone';

/** The lists Want to go, Favorites and Saved Places, with 4, 1 and 1 ready places. */
export const TAKEOUT_ARCHIVE = readFileSync(join(__dirname, 'takeout.zip'));

/** Makes `content` the file that the picker returns. */
export function chooseFile(phone: Phone, name: string, content: string | Buffer): Promise<void> {
  const data = Buffer.from(content);
  const uri = `data:text/plain;base64,${data.toString('base64')}`;
  return phone.setDeviceState({
    chosenFile: { uri, name, mimeType: 'text/plain', byteCount: data.length },
  });
}

/** Returns a Takeout list with a link for each name. Its feature id lies in Tokyo. */
export function buildTakeoutList(
  names: readonly string[],
  extraRows: readonly string[] = [],
): string {
  const rows = names.map((name, index) => {
    const featureId = `0x60188b4046e4c79d:0x${(0x1000 + index).toString(16)}`;
    const url = `https://www.google.com/maps/place/${encodeURIComponent(name)}/data=!4m2!3m1!1s${featureId}`;
    return `"${name}",,${url},`;
  });
  return ['Title,Note,URL,Comment', ...rows, ...extraRows].join('\n');
}

export const DROPPED_PIN_ROW =
  'Dropped pin,Taiyaki stall,"https://www.google.com/maps/search/35.6581,139.7017",';
export const LIST_LINK = 'https://www.google.com/maps/placelists/list/4q69dTcada4PR0Nfytt';
