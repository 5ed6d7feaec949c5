import { crashReportOf } from '../analytics';

it('reports where an error was thrown', () => {
  expect(crashReportOf(new TypeError('No')).frames[0]).toMatch(/^at .*analytics\.test\.ts/);
});

it('leaves out a line of the message that looks like a frame', () => {
  const report = crashReportOf(new Error('Could not store\n    at Harbour Street (50.37:4:14)'));

  expect(JSON.stringify(report)).not.toContain('Harbour');
});

it('reports nothing of a thrown string', () => {
  expect(crashReportOf('Harbour Street')).toEqual({ name: 'UnknownError', frames: [] });
});
