import { buildMapUrls, buildShareText, listMapApps } from './mapUrls';

const TOKYO = {
  name: 'Forno Piccolo',
  address: '2-17-9 Nakameguro',
  coordinate: { lat: 35.64624, lng: 139.70141 },
  cityName: 'Tokyo',
  countryCode: 'JP',
};
const WITHOUT_PIN = { ...TOKYO, coordinate: null };
// The reference pair of eviltransform, an independent implementation of GCJ-02.
const SHANGHAI = { ...TOKYO, coordinate: { lat: 31.1774276, lng: 121.5272106 }, countryCode: 'CN' };
const SHANGHAI_GCJ02 = [expect.closeTo(31.175304, 5), expect.closeTo(121.531542, 5)];
const HONG_KONG = { ...TOKYO, coordinate: { lat: 22.2819, lng: 114.1582 }, countryCode: 'HK' };
const OSAKA = { ...TOKYO, coordinate: { lat: 34.6687, lng: 135.5013 } };

function readNumbers(url: string, parameter: string) {
  return new URL(url).searchParams.get(parameter)!.split(',').map(parseFloat);
}

describe('buildMapUrls', () => {
  it.each([
    ['apple', true, null, 'https://maps.apple.com/?ll=35.646240%2C139.701410&q=Forno%20Piccolo'],
    ['google', true, null, 'https://maps.google.com/?q=35.646240%2C139.701410(Forno%20Piccolo)'],
    [
      'amap',
      false,
      'androidamap://viewMap?sourceApplication=forkroll&dev=0&poiname=Forno%20Piccolo&lat=35.646240&lon=139.701410',
      'https://uri.amap.com/marker?position=139.701410%2C35.646240&name=Forno%20Piccolo&src=forkroll',
    ],
    [
      'baidu',
      true,
      'baidumap://map/marker?location=35.646240%2C139.701410&coord_type=wgs84&title=Forno%20Piccolo&content=2-17-9%20Nakameguro&src=ios.forkroll.app',
      'https://api.map.baidu.com/marker?location=35.646240%2C139.701410&coord_type=wgs84&title=Forno%20Piccolo&content=2-17-9%20Nakameguro&output=html&src=webapp.forkroll.app',
    ],
  ] as const)('shows the pin in %s (iOS: %s)', (app, isIos, appUrl, webUrl) => {
    expect(buildMapUrls(app, TOKYO, isIos)).toEqual({ appUrl, webUrl });
  });

  it.each([
    ['apple', 'q', 'Forno Piccolo, 2-17-9 Nakameguro'],
    ['google', 'query', 'Forno Piccolo, 2-17-9 Nakameguro'],
    ['amap', 'keyword', 'Forno Piccolo'],
    ['baidu', 'query', 'Forno Piccolo'],
  ] as const)('searches %s by name when there is no pin', (app, parameter, expected) => {
    const { webUrl } = buildMapUrls(app, WITHOUT_PIN, true);
    expect(new URL(webUrl).searchParams.get(parameter)).toBe(expected);
  });

  it.each([
    [true, 'iosamap://poi?sourceApplication=forkroll&dev=0&name=Forno%20Piccolo'],
    [false, 'androidamap://poi?sourceApplication=forkroll&dev=0&keywords=Forno%20Piccolo'],
  ])("uses the platform's keyword parameter in the Amap app (iOS: %s)", (isIos, expected) => {
    expect(buildMapUrls('amap', WITHOUT_PIN, isIos).appUrl).toBe(expected);
  });

  it('searches within the city when there is no address', () => {
    const { webUrl } = buildMapUrls('google', { ...WITHOUT_PIN, address: null }, true);
    expect(new URL(webUrl).searchParams.get('query')).toBe('Forno Piccolo, Tokyo');
  });

  it.each([
    ['apple', 'll', SHANGHAI_GCJ02],
    ['google', 'q', SHANGHAI_GCJ02],
    ['amap', 'position', [...SHANGHAI_GCJ02].reverse()],
  ] as const)('sends GCJ-02 to %s in mainland China', (app, parameter, expected) => {
    expect(readNumbers(buildMapUrls(app, SHANGHAI, true).webUrl, parameter)).toEqual(expected);
  });

  it('sends WGS-84 to Baidu in mainland China', () => {
    const { webUrl } = buildMapUrls('baidu', SHANGHAI, true);
    expect(readNumbers(webUrl, 'location')).toEqual([31.177428, 121.527211]);
  });

  it('sends WGS-84 to Google in Hong Kong', () => {
    const { webUrl } = buildMapUrls('google', HONG_KONG, true);
    expect(readNumbers(webUrl, 'q')).toEqual([22.2819, 114.1582]);
  });

  it('sends GCJ-02 to Amap in Hong Kong', () => {
    const { webUrl } = buildMapUrls('amap', HONG_KONG, true);
    const expected = [expect.closeTo(114.163, 3), expect.closeTo(22.279, 3)];
    expect(readNumbers(webUrl, 'position')).toEqual(expected);
  });

  it("sends WGS-84 to Amap in Osaka, which is inside gcoord's China rectangle", () => {
    const { webUrl } = buildMapUrls('amap', OSAKA, true);
    expect(readNumbers(webUrl, 'position')).toEqual([135.5013, 34.6687]);
  });

  it('keeps reserved characters of a name inside its parameter', () => {
    const name = '麺屋 Fish & Chips #1?ll=0+0%';
    const { webUrl } = buildMapUrls('apple', { ...TOKYO, name }, true);
    expect(new URL(webUrl).searchParams.get('q')).toBe(name);
  });
});

describe('listMapApps', () => {
  it('omits Apple Maps on Android', () => {
    expect(listMapApps('JP', false)).toEqual(['google', 'amap', 'baidu']);
  });

  it('lists the Chinese apps first in mainland China', () => {
    expect(listMapApps('CN', true)).toEqual(['amap', 'baidu', 'apple', 'google']);
  });
});

describe('buildShareText', () => {
  it('ends with the saved link', () => {
    expect(buildShareText(TOKYO, 'https://maps.app.goo.gl/abc')).toBe(
      '🍴 Forno Piccolo\n📍 2-17-9 Nakameguro\nhttps://maps.app.goo.gl/abc',
    );
  });

  it('links to Amap in mainland China, where Google is unreachable', () => {
    expect(buildShareText(SHANGHAI, null)).toContain('\nhttps://uri.amap.com/marker?');
  });
});

test("a mainland pin is converted whatever the group's country", () => {
  const { webUrl } = buildMapUrls('google', { ...SHANGHAI, countryCode: 'HK' }, false);

  expect(readNumbers(webUrl, 'q')).toEqual(SHANGHAI_GCJ02);
});

test("parentheses in a name do not end Google's label", () => {
  const { webUrl } = buildMapUrls('google', { ...TOKYO, name: 'Koharu (Ebisu)' }, false);

  expect(new URL(webUrl).searchParams.get('q')).toBe('35.646240,139.701410(Koharu [Ebisu])');
});
