import type {ComponentProps, ReactNode} from 'react';
import {scopeOf, type NameKind} from '../../../../domain/scope';
import type {CardId} from '../../../../domain/sharing/catalogue';
import type {Profile} from '../../../../storage/stats/readProfile';
import {Banner} from '../../../../ui/Banner';
import {BannerPage} from '../../../../ui/BannerPage';
import {ShareCardButton} from '../../../share/ShareCardButton';
import {RankingCard} from '../RankingCard';
import {RenameButton} from '../tidy/RenameButton';
import {NotInDiary} from './NotInDiary';
import {ProfileShows} from './ProfileShows';
import {ProfileTiles} from './ProfileTiles';

interface Props {
  query: ComponentProps<typeof NotInDiary>['query'] & {data?: Profile | null};
  overline: string;
  /** In place of the song's artist or the venue's city. */
  subtitle?: string;
  /** In place of the Rename button. */
  actions?: ReactNode;
  /** The share card about this kind of subject. */
  card?: CardId;
  /** Sections of this kind's own, which go under the tiles. */
  children?: ReactNode;
  /** More of them, which go under the rankings. */
  charts?: ReactNode;
}

const RANKING_TITLES: Record<NameKind, string> = {
  artist: 'Who you saw',
  song: 'Songs heard',
  venue: 'Where',
  companion: 'Who came along',
};

export function ProfilePage({
  query,
  overline,
  subtitle,
  card,
  actions,
  children,
  charts,
}: Props): ReactNode {
  const profile = query.data;
  if (!profile) {
    return <NotInDiary query={query} />;
  }

  const {kind, id, name} = profile;
  const topic = {title: name, scope: scopeOf(kind, id)};
  return (
    <BannerPage
      title={name}
      actions={
        <>
          {card && <ShareCardButton card={{id: card, subject: id}} />}
          {actions ?? <RenameButton kind={kind} subject={profile} />}
        </>
      }
      banner={
        <Banner
          overline={overline}
          title={name}
          subtitle={subtitle ?? profile.detail ?? ''}
          photoId={profile.coverPhotoId}
        />
      }>
      <ProfileTiles profile={profile} topic={topic} />
      {children}
      {profile.rankings.map(ranking => (
        <RankingCard
          key={ranking.kind}
          title={RANKING_TITLES[ranking.kind]}
          topic={topic}
          {...ranking}
        />
      ))}
      {charts}
      <ProfileShows profile={profile} topic={topic} />
    </BannerPage>
  );
}
