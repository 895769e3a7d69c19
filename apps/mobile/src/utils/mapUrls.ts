import type { Coordinate } from '../device/types';
import { convertToAmapDatum, convertToMapDatum } from './datum';
import { getCoordinate, type OptionalCoordinate } from './distance';

export type MapApp = 'apple' | 'google' | 'amap' | 'baidu';

/** The apps that work in mainland China differ from those that work elsewhere. */
export type MapRegion = 'mainlandChina' | 'world';

export interface DestinationPlace extends OptionalCoordinate {
  name: string;
  address?: string | null;
}

export interface Destination {
  name: string;
  address: string | null;
  /** If null, the URLs search for `name`. */
  coordinate: Coordinate | null;
  cityName: string;
  countryCode: string;
}

export interface MapUrls {
  /** Null if `webUrl` itself opens the installed app. */
  appUrl: string | null;
  webUrl: string;
}

const SOURCE_APPLICATION = 'forkroll';
const MAINLAND_CHINA = 'CN';
const COORDINATE_DECIMAL_PLACES = 6;

export function getMapRegion(countryCode: string): MapRegion {
  return countryCode === MAINLAND_CHINA ? 'mainlandChina' : 'world';
}

export function buildDestination(
  place: DestinationPlace,
  countryCode: string,
  cityName: string,
): Destination {
  const { name, address = null } = place;
  return { name, address, coordinate: getCoordinate(place), countryCode, cityName };
}

/** `URLSearchParams` writes a space as `+`, which an app's own scheme may not decode. */
function buildUrl(base: string, parameters: Record<string, string>): string {
  const pairs = Object.entries(parameters).map(
    ([key, value]) => `${key}=${encodeURIComponent(value)}`,
  );
  return `${base}?${pairs.join('&')}`;
}

function formatDegrees(...values: number[]): string {
  return values.map((value) => value.toFixed(COORDINATE_DECIMAL_PLACES)).join(',');
}

function formatMapCoordinate(coordinate: Coordinate): string {
  const { lat, lng } = convertToMapDatum(coordinate);
  return formatDegrees(lat, lng);
}

function buildSearchQuery({ name, address, cityName }: Destination): string {
  return `${name}, ${address ?? cityName}`;
}

/** https://developer.apple.com/library/archive/featuredarticles/iPhoneURLScheme_Reference/MapLinks/MapLinks.html */
function buildAppleUrls(destination: Destination): MapUrls {
  const { name, coordinate } = destination;
  const parameters: Record<string, string> = coordinate
    ? { ll: formatMapCoordinate(coordinate), q: name }
    : { q: buildSearchQuery(destination) };
  return { appUrl: null, webUrl: buildUrl('https://maps.apple.com/', parameters) };
}

/** https://developers.google.com/maps/documentation/urls/get-started */
function buildGoogleSearchUrl(destination: Destination): string {
  const { coordinate } = destination;
  const query = coordinate ? formatMapCoordinate(coordinate) : buildSearchQuery(destination);
  return buildUrl('https://www.google.com/maps/search/', { api: '1', query });
}

/** A search URL takes a position or a name. The older `q=lat,lng(label)` takes both. */
function buildGoogleUrls(destination: Destination): MapUrls {
  const { name, coordinate } = destination;
  if (!coordinate) return { appUrl: null, webUrl: buildGoogleSearchUrl(destination) };
  const label = name.replace(/\(/g, '[').replace(/\)/g, ']');
  const q = `${formatMapCoordinate(coordinate)}(${label})`;
  return { appUrl: null, webUrl: buildUrl('https://maps.google.com/', { q }) };
}

/** https://lbs.amap.com/api/amap-mobile/summary and https://lbs.amap.com/api/uri-api/summary */
function buildAmapUrls(destination: Destination, isIos: boolean): MapUrls {
  const { name, coordinate, cityName } = destination;
  const scheme = isIos ? 'iosamap' : 'androidamap';
  // `dev=0` states that a coordinate is already in Amap's datum.
  const appParameters = { sourceApplication: SOURCE_APPLICATION, dev: '0' };
  const src = SOURCE_APPLICATION;

  if (!coordinate) {
    const keywordKey = isIos ? 'name' : 'keywords';
    return {
      appUrl: buildUrl(`${scheme}://poi`, { ...appParameters, [keywordKey]: name }),
      webUrl: buildUrl('https://uri.amap.com/search', { keyword: name, city: cityName, src }),
    };
  }
  const { lat, lng } = convertToAmapDatum(coordinate);
  const marker = { poiname: name, lat: formatDegrees(lat), lon: formatDegrees(lng) };
  const position = formatDegrees(lng, lat);
  return {
    appUrl: buildUrl(`${scheme}://viewMap`, { ...appParameters, ...marker }),
    webUrl: buildUrl('https://uri.amap.com/marker', { position, name, src }),
  };
}

/** https://lbsyun.baidu.com/index.php?title=uri. Baidu converts from the declared `coord_type`. */
function buildBaiduUrls(destination: Destination, isIos: boolean): MapUrls {
  const { name, address, coordinate, cityName } = destination;
  const path = coordinate ? 'marker' : 'place/search';
  const parameters: Record<string, string> = coordinate
    ? {
        location: formatDegrees(coordinate.lat, coordinate.lng),
        coord_type: 'wgs84',
        title: name,
        content: address ?? name,
      }
    : { query: name, region: cityName };
  const source = `${SOURCE_APPLICATION}.app`;
  return {
    appUrl: buildUrl(`baidumap://map/${path}`, {
      ...parameters,
      src: `${isIos ? 'ios' : 'andr'}.${source}`,
    }),
    webUrl: buildUrl(`https://api.map.baidu.com/${path}`, {
      ...parameters,
      output: 'html',
      src: `webapp.${source}`,
    }),
  };
}

const URL_BUILDERS: Record<MapApp, (destination: Destination, isIos: boolean) => MapUrls> = {
  apple: buildAppleUrls,
  google: buildGoogleUrls,
  amap: buildAmapUrls,
  baidu: buildBaiduUrls,
};

export function buildMapUrls(app: MapApp, destination: Destination, isIos: boolean): MapUrls {
  return URL_BUILDERS[app](destination, isIos);
}

/** Returns the apps to offer, the most useful for `countryCode` first. */
export function listMapApps(countryCode: string, isIos: boolean): MapApp[] {
  const apps: MapApp[] =
    countryCode === MAINLAND_CHINA
      ? ['amap', 'baidu', 'apple', 'google']
      : ['apple', 'google', 'amap', 'baidu'];
  return apps.filter((app) => isIos || app !== 'apple');
}

/** The server's link parser knows these two marks, so that Paste link reads the text back exactly. */
export function buildShareText(destination: Destination, sourceUrl: string | null): string {
  const isMainland = destination.countryCode === MAINLAND_CHINA;
  const url =
    sourceUrl ??
    (isMainland ? buildAmapUrls(destination, false).webUrl : buildGoogleSearchUrl(destination));
  const { name, address } = destination;
  return [`🍴 ${name}`, address && `📍 ${address}`, url].filter(Boolean).join('\n');
}
