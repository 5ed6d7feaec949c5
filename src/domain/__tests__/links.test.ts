import { actionOfLink } from '../links';

it.each([
  ['baycrumb://save', 'save'],
  ['baycrumb://find', 'find'],
  ['Baycrumb://SAVE', 'save'],
  ['baycrumb://find/', 'find'],
  ['baycrumb:///find', 'find'],
  ['baycrumb://save/?from=tag#top', 'save'],
])('reads %s as %s', (url, action) => {
  expect(actionOfLink(url)).toBe(action);
});

it.each([
  '',
  'baycrumb://',
  'baycrumb://saved',
  'baycrumb://save/other',
  'baycrumb://other?next=baycrumb://save',
  'exp+baycrumb://save',
  'https://save',
])('finds no action in "%s"', (url) => {
  expect(actionOfLink(url)).toBeNull();
});
