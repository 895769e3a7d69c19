import { containsUrl } from './containsUrl';

describe('containsUrl', () => {
  it.each([
    'https://maps.app.goo.gl/4kQx7TzR2mWb',
    'maps.apple.com/?q=Forno&ll=35.6,139.7',
    '桂花小院 南京西路1号https://surl.amap.com/abc',
    'geo:35.6,139.7',
  ])('accepts %s', (text) => {
    expect(containsUrl(text)).toBe(true);
  });

  it.each(['Eat.me', 'Bar 24/7', 'St. John/Bread', 'Geo: kitchen'])(
    'rejects the name %s',
    (name) => {
      expect(containsUrl(name)).toBe(false);
    },
  );
});
