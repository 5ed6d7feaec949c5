import { en } from '../en';

const stringsIn = (group) =>
  typeof group === 'string' ? [group] : Object.values(group).flatMap(stringsIn);

it('uses no jargon', () => {
  expect(stringsIn(en).filter((text) => /\b(session|fix|dead reckoning)\b/i.test(text))).toEqual(
    [],
  );
});
