import { findChanges } from './findChanges';

const INITIAL = {
  name: 'Forno',
  address: '2-17-9 Meguro',
  coordinate: { lat: 35.6, lng: 139.7 },
  branch: '',
  area: 'Meguro',
  nameEn: '',
  nameZh: '',
  nameJa: 'フォルノ',
};

describe('findChanges', () => {
  it('ignores surrounding spaces and an equal coordinate', () => {
    const edited = { ...INITIAL, name: ' Forno ', coordinate: { ...INITIAL.coordinate } };
    expect(findChanges(INITIAL, edited)).toStrictEqual({});
  });

  it('returns an empty address, which clears it', () => {
    expect(findChanges(INITIAL, { ...INITIAL, address: ' ' })).toStrictEqual({ address: '' });
  });

  it('returns the shown translations with a new name', () => {
    expect(findChanges(INITIAL, { ...INITIAL, name: 'Forno Piccolo' }).nameJa).toBe('フォルノ');
  });

  it('returns the whole coordinate when only the longitude changed', () => {
    const coordinate = { lat: 35.6, lng: 139.8 };
    expect(findChanges(INITIAL, { ...INITIAL, coordinate })).toStrictEqual({ coordinate });
  });
});
