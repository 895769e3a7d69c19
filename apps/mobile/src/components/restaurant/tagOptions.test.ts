import { SUGGESTED_TAGS } from '../../utils/tags';
import { listTagOptions, matchTagOption } from './tagOptions';

describe('listTagOptions', () => {
  it("lists the group's tags by use, before the suggested tags", () => {
    const options = listTagOptions([{ tags: ['Terrace', 'Counter'] }, { tags: ['Counter'] }]);
    expect(options).toEqual(['Counter', 'Terrace', ...SUGGESTED_TAGS]);
  });

  it('lists a suggested tag once when the group uses it', () => {
    const options = listTagOptions([{ tags: ['cheap'] }]);
    expect(options.filter((tag) => tag === 'cheap')).toHaveLength(1);
  });
});

describe('matchTagOption', () => {
  it("returns the group's spelling of a tag typed in another case and width", () => {
    expect(matchTagOption('ＴＥＲＲＡＣＥ', ['Counter', 'Terrace'])).toBe('Terrace');
  });

  it('returns an unknown tag unchanged', () => {
    expect(matchTagOption('Rooftop', ['Terrace'])).toBe('Rooftop');
  });
});
