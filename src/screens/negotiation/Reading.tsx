import type { OpenedVersion } from '@giaplai/client/contracts/open-version';
import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, type ScreenProps } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Column, Row } from '@/components/Stack';
import { BodyView } from '@/documents/BodyView';
import { useWide } from '@/hooks/use-wide';
import { space } from '@/theme';
import { CommentsPane } from './CommentsPane';
import { Decision } from './Decision';
import { ExportButton } from './ExportButton';
import { PlaceSheet } from './PlaceSheet';
import { useDiscussion } from './use-discussion';
import { VersionBar, type VersionChoice } from './VersionBar';
import { VersionDetails } from './VersionDetails';

const panes = ['document', 'comments', 'details'] as const;
type Pane = (typeof panes)[number];

interface ReadingProps extends VersionChoice {
  heading: Pick<ScreenProps, 'title' | 'subtitle' | 'backTo'>;
  version: OpenedVersion;
  place: string | null;
  onPlace(place: string | null): void;
}

export function Reading({ heading, version, place, onPlace, ...choice }: ReadingProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const [chosen, setPane] = useState<Pane>('document');
  const [inSheet, setInSheet] = useState(false);
  const { situation, versionId, onVersion } = choice;
  const { contract } = situation.state;
  const discussion = useDiscussion(situation.state, version);
  const pane = wide && chosen === 'document' ? 'comments' : chosen;

  const goTo = (target: string | null, opensSheet = false): void => {
    onPlace(target);
    setInSheet(opensSheet);
    setPane('document');
  };
  const onShow = (inVersion: string, target: string): void => {
    onVersion(inVersion);
    goTo(target);
  };
  const list = { situation, discussion, onShow };
  const openThreads = discussion.threads.filter(({ first }) => !first.resolvedAt).length;
  const segments = (
    <Segments<Pane>
      label={t('negotiation.title')}
      options={panes.slice(wide ? 1 : 0).map((value) => ({
        value,
        label: t(`negotiation.${value}`),
        count: value === 'comments' ? openThreads : 0,
      }))}
      value={pane}
      onChange={setPane}
    />
  );
  const mayDecide = versionId === contract.currentVersionId && !obstacleTo.revise(situation);

  return (
    <Screen
      {...heading}
      scroll={false}
      width="wide"
      actions={<ExportButton version={version} />}
      footer={mayDecide && (wide || pane !== 'comments') && <Decision situation={situation} />}
    >
      <Row grow align="stretch" gap="xl" style={styles.panes}>
        <Column grow gap="xs">
          {!wide && segments}
          <VersionBar {...choice} />
          {/* Hidden and not removed, so that the reader comes back to the same clause. */}
          <Column grow style={!wide && pane !== 'document' && styles.hidden}>
            <BodyView
              contractId={contract.id}
              body={version.body}
              comments={discussion.counts}
              selected={place}
              onPick={(picked) => goTo(picked, true)}
            />
          </Column>
          {!wide && pane === 'comments' && (
            <CommentsPane {...list} place={null} onShowAll={() => goTo(null)} />
          )}
          {!wide && pane === 'details' && <VersionDetails version={version} />}
        </Column>
        {wide && (
          <Column style={styles.side}>
            {segments}
            {pane === 'details' ? (
              <VersionDetails version={version} />
            ) : (
              <CommentsPane {...list} place={place} onShowAll={() => goTo(null)} />
            )}
          </Column>
        )}
      </Row>
      {!wide && inSheet && !!place && (
        <PlaceSheet {...list} place={place} onClose={() => goTo(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: space.sm },
  side: { width: 380 },
  hidden: { display: 'none' },
});
