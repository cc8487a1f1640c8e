import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { usePalette } from '@/hooks/use-palette';
import { Ink } from '@/screens/sign/electronic/Ink';
import { useOpenedDrawing } from '@/store/contracts-content';
import { brand, radius } from '@/theme';

export interface SignatureProps {
  state: ContractState;
  signature: Signature;
}

function DrawnMark({ state, signature }: SignatureProps): ReactNode {
  const { data: drawing, error } = useOpenedDrawing(state, signature);
  if (!drawing) return !!error && <Icon name="lock-closed-outline" size={24} tone="secondary" />;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: brand.paper }]}>
      <Ink drawing={drawing} />
    </View>
  );
}

export function SignatureMark({ state, signature }: SignatureProps): ReactNode {
  return (
    <View style={[styles.box, { backgroundColor: usePalette().neutralFill }]}>
      {signature.method === 'electronic' ? (
        <DrawnMark state={state} signature={signature} />
      ) : (
        <Icon name="ribbon" size={32} tone="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: '100%',
    aspectRatio: 2,
    maxHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.image,
    overflow: 'hidden',
  },
});
