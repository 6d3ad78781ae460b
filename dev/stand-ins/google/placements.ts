import { MAX_PLACEMENT_LENGTH } from '@clickweir/contract';
import type { PlacementType } from './account';
import { AdsError, type ErrorCode } from './errors';
import type { Behaviours } from './world';

export interface PlacementCriterion {
  placement?: { url?: string };
  mobileApplication?: { appId?: string };
  youtubeChannel?: { channelId?: string };
  youtubeVideo?: { videoId?: string };
}

const URL_FAULTS: [RegExp, string][] = [
  [/[\s,;]/, 'PLACEMENT_URL_HAS_MULTIPLE_SITES_IN_LINE'],
  [/[^\w./~%-]/, 'PLACEMENT_URL_HAS_ILLEGAL_CHAR'],
  [/^([^/]+\.)?(youtube\.com|youtu\.be)(\/|$)/, 'YOUTUBE_URL_UNSUPPORTED'],
  [/^([^/]+\.)?google(\.com)?(\/|$)/, 'PLACEMENT_IS_NOT_AVAILABLE_FOR_TARGETING_OR_EXCLUSION'],
  [/^[^.]*(\/|$)/, 'INVALID_PLACEMENT_URL'],
  [/(\/[^/]+){3}/, 'INVALID_FORMAT_FOR_PLACEMENT_URL'],
];

function readSite(url: string, { rewritesPlacementUrls }: Behaviours): [PlacementType, string] | AdsError {
  if (url.length > MAX_PLACEMENT_LENGTH) return new AdsError('criterionError.PLACEMENT_URL_IS_TOO_LONG');
  const bare = url.replace(/^https?:\/\//, '');
  const fault = URL_FAULTS.find(([pattern]) => pattern.test(bare))?.[1];
  if (fault) return new AdsError(`criterionError.${fault}`);
  return ['WEBSITE', rewritesPlacementUrls ? `http://${bare.toLowerCase()}` : url];
}

/** The type and the id of the placement that an exclusion names, as Google would store them. */
export function readPlacement(
  criterion: PlacementCriterion,
  behaviours: Behaviours,
): [PlacementType, string] | AdsError {
  const { placement, mobileApplication, youtubeChannel, youtubeVideo } = criterion;
  const checked = (type: PlacementType, id = '', form: RegExp, code: ErrorCode): [PlacementType, string] | AdsError =>
    form.test(id) ? [type, id] : new AdsError(code);

  if (placement) return readSite(placement.url ?? '', behaviours);
  if (mobileApplication)
    return checked(
      'MOBILE_APPLICATION',
      mobileApplication.appId,
      /^(1-\d+|2-\w+(\.\w+)+)$/,
      'criterionError.INVALID_MOBILE_APP',
    );
  if (youtubeChannel)
    return checked(
      'YOUTUBE_CHANNEL',
      youtubeChannel.channelId,
      /^UC[\w-]{22}$/,
      'criterionError.INVALID_YOUTUBE_CHANNEL_ID',
    );
  if (youtubeVideo)
    return checked('YOUTUBE_VIDEO', youtubeVideo.videoId, /^[\w-]{11}$/, 'criterionError.INVALID_YOUTUBE_VIDEO_ID');
  return new AdsError('criterionError.CONCRETE_TYPE_REQUIRED');
}
