import { getBranding, updateBranding } from '@/domain/branding/branding';
import { buildLogoDataUri, buildLogoFile } from '@/domain/branding/logo';
import { MAX_LOGO_BYTES } from '@/domain/records/workshopFields';
import { openReplica } from '../../../../test/support/store';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

function buildImageBase64(signature, byteCount = 64) {
  return Buffer.from(signature.padEnd(byteCount, '\0'), 'latin1').toString('base64');
}

test.each([
  ['image/png', PNG_SIGNATURE],
  ['image/jpeg', '\xff\xd8\xff\xe0'],
  ['image/webp', 'RIFF\0\0\0\0WEBP'],
])('the type %s is read from the signature', (mimeType, signature) => {
  expect(buildLogoFile(buildLogoDataUri(buildImageBase64(signature))).mimeType).toBe(mimeType);
});

test('another image format is refused', () => {
  expect(() => buildLogoDataUri(buildImageBase64('GIF89a'))).toThrow(
    'settings:logo.errors.unsupported',
  );
});

test('an image one byte over the limit is refused', () => {
  const base64 = buildImageBase64(PNG_SIGNATURE, MAX_LOGO_BYTES + 1);
  expect(() => buildLogoDataUri(base64)).toThrow('settings:logo.errors.tooDetailed');
});

test('an image at the limit is saved', async () => {
  const replica = await openReplica();
  const logoDataUri = buildLogoDataUri(buildImageBase64(PNG_SIGNATURE, MAX_LOGO_BYTES));
  await replica.commit(updateBranding({ logoDataUri }));
  expect(getBranding(replica.records).logoDataUri).toBe(logoDataUri);
});

test('saving the footer keeps the logo', async () => {
  const replica = await openReplica();
  const logoDataUri = buildLogoDataUri(buildImageBase64(PNG_SIGNATURE));
  await replica.commit(updateBranding({ logoDataUri }));

  await replica.commit(updateBranding({ footer: 'Thank you' }));

  expect(getBranding(replica.records)).toMatchObject({ logoDataUri, footer: 'Thank you' });
});
