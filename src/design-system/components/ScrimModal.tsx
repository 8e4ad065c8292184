import type { ReactElement, ReactNode } from 'react';
import { Modal, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../tokens';

interface ScrimModalProps {
  label: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the whole window, and keeps `children` above the keyboard. */
export function ScrimModal({ label, onRequestClose, style, children }: ScrimModalProps): ReactElement {
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default on an iPhone is portrait only, whatever the screen below allows.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
