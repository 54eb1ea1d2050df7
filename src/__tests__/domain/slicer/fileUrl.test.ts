import { parseFileUrl } from '@/domain/slicer/fileUrl';

test.each([
  ['file:///Inbox/Wall%20hook.gcode', 'Wall hook.gcode'],
  ['content://downloads/document/42#Wall%20hook.gcode', 'Wall hook.gcode'],
  ['content://storage/document/primary%3ADownload%2Fhook.stl?grant=1', 'hook.stl'],
  ['content://files/100%.stl', '100%.stl'],
  ['content://files/1#..', 'file'],
])('names %s as %s', (url, expected) => {
  expect(parseFileUrl(url).name).toBe(expected);
});

test('strips the display name from the URI', () => {
  expect(parseFileUrl('content://files/42?grant=1#hook.stl').uri).toBe(
    'content://files/42?grant=1',
  );
});
