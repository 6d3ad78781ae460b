import { buffer } from 'node:stream/consumers';
import { LOGO_TYPES, MAX_LOGO_BYTES, MAX_LOGO_SIDE, type ReportBrand } from '@clickweir/contract';
import { imageDimensionsFromData } from 'image-dimensions';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { readUploadUpTo } from '../../core/http/upload';
import { reportBrands } from './model';

const LOGO_LIMITS = `A logo is a PNG, JPEG or WebP image of up to 1 MB, and ${MAX_LOGO_SIDE} pixels a side.`;

export async function readBrand({ db }: Dependencies, userId: string): Promise<ReportBrand> {
  const brand = await reportBrands(db).findByPk(userId, { raw: true });
  return { name: brand?.name ?? '', logo: brand?.logo ?? null };
}

async function changeBrand(deps: Dependencies, userId: string, change: Partial<ReportBrand>): Promise<ReportBrand> {
  await reportBrands(deps.db).upsert({ userId, ...change });
  return readBrand(deps, userId);
}

/** The bytes say what the image is, whatever its name or Content-Type. */
function dataUrlOf(bytes: Buffer): string {
  const image = imageDimensionsFromData(bytes);
  const type = `image/${image?.type}`;
  if (!image || !LOGO_TYPES.includes(type) || Math.max(image.width, image.height) > MAX_LOGO_SIDE) {
    throw new ApiError('bad_logo', { detail: LOGO_LIMITS });
  }
  return `data:${type};base64,${bytes.toString('base64')}`;
}

export const brandHandlers = [
  handle('getReportBrand', (deps, { user }) => readBrand(deps, user.id)),

  handle('updateReportBrand', (deps, { user, body }) =>
    changeBrand(deps, user.id, { name: body.name.replace(/\s+/g, ' ').trim() }),
  ),

  handle('uploadReportLogo', async (deps, { user, request }) => {
    const bytes = await buffer(readUploadUpTo(request, MAX_LOGO_BYTES, LOGO_LIMITS));
    return changeBrand(deps, user.id, { logo: dataUrlOf(bytes) });
  }),

  handle('deleteReportLogo', (deps, { user }) => changeBrand(deps, user.id, { logo: null })),
];
