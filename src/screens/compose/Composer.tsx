import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Freezable } from '@/components/Freezable';
import { IconButton } from '@/components/IconButton';
import { Pane } from '@/components/Pane';
import { Screen, type ScreenProps } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AttachmentsField } from '@/documents/AttachmentsField';
import { UploadStatus } from '@/documents/UploadStatus';
import { useStepAway, type Uploader } from '@/documents/use-uploader';
import type { Action } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import type { Submission } from '@/hooks/use-submit';
import { useWide } from '@/hooks/use-wide';
import { layout, space } from '@/theme';
import { BodyField } from './BodyField';
import { BodyPane } from './BodyPane';
import { ClauseHint } from './ClauseHint';
import { MergeNotice } from './MergeNotice';
import { PartiesField } from './PartiesField';
import { FurtherTerms, TermsFields } from './TermsFields';
import { useBodySource } from './use-body-source';
import type { Desk } from './use-desk';

interface ComposerProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'backTo'> {
  desk: Desk;
  ownerEmail?: string;
  aboveParties?: ReactNode;
  startsInText?: boolean;
  notice?: ReactNode;
  send: { label: string; note: string; action: Submission; uploader: Uploader; disabled?: boolean };
  discard?: { label: string; action: Action };
}

/** The form with the text beside it, or on a phone one step behind it. */
export function Composer({
  desk,
  ownerEmail,
  aboveParties,
  startsInText = false,
  notice,
  send,
  discard,
  ...heading
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const online = useOnline();
  const source = useBodySource(desk);
  const [attaching, setAttaching] = useState(false);
  const [inserting, setInserting] = useState(false);
  const [wantsText, setWantsText] = useState(startsInText);
  const inText = wantsText && !wide;
  const toText = (): void => {
    Keyboard.dismiss();
    setWantsText(true);
  };
  const toForm = useStepAway(inserting, () => setWantsText(false));

  const uploading = attaching || inserting || source.reading.busy || source.adopting.busy;
  const sendButton = (
    <Button
      label={send.label}
      icon="paper-plane-outline"
      compact={wide}
      busy={send.action.busy}
      disabled={!online || uploading || send.disabled}
      onPress={send.action.run}
    />
  );
  const sendStatus = (
    <>
      <ActionError action={send.action} />
      <UploadStatus uploader={send.uploader} />
    </>
  );
  return (
    <Screen
      {...heading}
      scroll={false}
      width={wide ? 'wide' : 'column'}
      onBack={inText && !startsInText ? toForm : undefined}
      actions={
        inText ? (
          <Button
            label={t(startsInText ? 'common.continue' : 'common.done')}
            compact
            onPress={toForm}
          />
        ) : (
          <>
            {discard && (
              <IconButton
                icon="trash-outline"
                label={discard.label}
                disabled={uploading || send.action.busy}
                onPress={discard.action.run}
              />
            )}
            {wide && sendButton}
          </>
        )
      }
      pinned={
        <>
          {notice}
          <MergeNotice desk={desk} />
          {discard && <ActionError action={discard.action} />}
          {wide && sendStatus}
        </>
      }
      footer={
        !wide &&
        !inText && (
          <>
            {sendStatus}
            {sendButton}
          </>
        )
      }
    >
      <Freezable frozen={send.action.isSending} style={styles.panes}>
        <Pane hidden={inText} style={[styles.form, wide && styles.beside]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
            <TermsFields control={desk.form.control} />
            <PartiesField desk={desk} ownerEmail={ownerEmail}>
              {aboveParties}
            </PartiesField>
            {!wide && <BodyField desk={desk} source={source} onOpen={toText} />}
            <ClauseHint desk={desk} />
            <Section title={t('terms.attachments')} icon="attach">
              <AttachmentsField
                contractId={desk.work.contractId}
                files={desk.work.attachments}
                onChange={(attachments) => desk.change({ attachments })}
                onBusyChange={setAttaching}
              />
            </Section>
            <FurtherTerms control={desk.form.control} />
            <Text variant="note" tone="secondary">
              {send.note}
            </Text>
          </ScrollView>
        </Pane>
        {(wide || inText) && (
          <Column grow style={styles.text}>
            {wide && <BodyField desk={desk} source={source} />}
            <BodyPane desk={desk} onBusyChange={setInserting} />
          </Column>
        )}
      </Freezable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  form: { marginHorizontal: -layout.gutter },
  beside: { maxWidth: layout.narrow },
  fields: { gap: space.xl, padding: layout.gutter, paddingTop: space.sm },
  text: { paddingVertical: space.sm },
});
