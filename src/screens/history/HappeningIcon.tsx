import type { Happening, HappeningKind } from '@giaplai/core/contracts/happenings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { usePalette } from '@/hooks/use-palette';
import { eventTypeLooks } from '@/screens/events/event-looks';
import { fillOf, type Tone } from '@/theme';

const looks: Record<HappeningKind, [IconName, Tone]> = {
  version_proposed: ['document-text', 'primary'],
  invited: ['mail', 'primary'],
  party_joined: ['person-add', 'neutral'],
  party_removed: ['person-remove', 'neutral'],
  party_left: ['exit', 'warning'],
  ownership_moved: ['swap-horizontal', 'neutral'],
  access_shared: ['key', 'neutral'],
  key_confirmed: ['key', 'warning'],
  link_created: ['link', 'neutral'],
  reminded: ['notifications', 'warning'],
  commented: ['chatbubble', 'primary'],
  approved: ['checkmark-done', 'primary'],
  agreed: ['checkmark-done-circle', 'primary'],
  signed: ['pencil', 'primary'],
  concluded: ['checkmark-circle', 'success'],
  declined: ['remove-circle', 'error'],
  withdrawn: ['remove-circle', 'error'],
  deadline_passed: ['time', 'error'],
  event_proposed: ['create', 'primary'],
  event_signed: ['pencil', 'primary'],
  event_scheduled: ['calendar', 'primary'],
  event_effective: ['flag', 'success'],
  event_declined: ['close-circle', 'error'],
  event_withdrawn: ['arrow-undo', 'neutral'],
  event_lapsed: ['time', 'neutral'],
  term_ending: ['alarm', 'warning'],
  term_ended: ['time', 'neutral'],
  anchor_confirmed: ['cube', 'success'],
  anchor_failed: ['cube', 'error'],
  anchor_retried: ['refresh', 'neutral'],
  court_granted: ['library', 'warning'],
  court_renewed: ['library', 'warning'],
  court_revoked: ['library', 'neutral'],
  court_expired: ['library', 'neutral'],
  court_read: ['eye', 'neutral'],
};

export function HappeningIcon({
  happening: { kind, detail },
}: {
  happening: Happening;
}): ReactNode {
  const isOutcome = kind === 'event_effective' || kind === 'event_scheduled';
  const event = isOutcome && detail.eventType && eventTypeLooks[detail.eventType];
  const [icon, tone] = event ? [event.icon, event.tone] : looks[kind];
  return (
    <View style={[styles.disc, { backgroundColor: fillOf(usePalette(), tone) }]}>
      <Icon name={icon} size={18} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
