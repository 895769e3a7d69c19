import { parseApiUrl } from './apiUrl';

test.each([undefined, '', ' '])('names the variable when its value is %j', (value) => {
  expect(() => parseApiUrl(value, true)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.example/ ', false)).toBe('https://api.example');
});

test('accepts HTTP in development', () => {
  expect(parseApiUrl('http://192.168.1.20:8000', true)).toBe('http://192.168.1.20:8000');
});

test('rejects HTTP in a release', () => {
  expect(() => parseApiUrl('http://api.example', false)).toThrow('must start with https://');
});

test('rejects an address without a scheme', () => {
  expect(() => parseApiUrl('api.example', true)).toThrow('but is "api.example"');
});
