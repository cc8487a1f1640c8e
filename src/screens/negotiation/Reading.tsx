import type { OpenedVersion } from '@giaplai/client/contracts/open-version';
import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Pane } from '@/components/Pane';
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
type PaneName = (typeof panes)[number];

interface ReadingProps extends VersionChoice {
  heading: Pick<ScreenProps, 'title' | 'subtitle' | 'backTo'>;
  version: OpenedVersion;
  place: string | null;
  onPlace(place: string | null): void;
}

export function Reading({ heading, version, place, onPlace, ...choice }: ReadingProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const [chosen, setChosen] = useState<PaneName>('document');
  const [inSheet, setInSheet] = useState(false);
  const { situation, versionId, onVersion } = choice;
  const { contract } = situation.state;
  const discussion = useDiscussion(situation.state, version);
  const pane = wide && chosen === 'document' ? 'comments' : chosen;

  const setPane = (name: PaneName): void => {
    Keyboard.dismiss();
    setChosen(name);
  };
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
    <Segments<PaneName>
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
  const besides = (commentsOn: string | null): ReactNode => (
    <>
      <Pane hidden={pane !== 'comments'}>
        <CommentsPane {...list} place={commentsOn} onShowAll={() => goTo(null)} />
      </Pane>
      <Pane hidden={pane !== 'details'}>
        <VersionDetails version={version} />
      </Pane>
    </>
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
          <Column grow>
            <Pane hidden={!wide && pane !== 'document'}>
              <BodyView
                contractId={contract.id}
                body={version.body}
                comments={discussion.counts}
                selected={place}
                onPick={(picked) => goTo(picked, true)}
              />
            </Pane>
            {!wide && besides(null)}
          </Column>
        </Column>
        {wide && (
          <Column style={styles.side}>
            {segments}
            <Column grow>{besides(place)}</Column>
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
});
