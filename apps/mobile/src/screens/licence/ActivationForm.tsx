import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { HeroButton } from '../../components/HeroButton';
import { CameraDeniedNotice } from '../../components/media/CameraDeniedNotice';
import { Notice } from '../../components/Notice';
import { runAction } from '../../components/overlay/dialogs';
import { Text } from '../../components/Text';
import { TextField } from '../../components/form/TextField';
import { useRuntime } from '../../hooks/useRuntime';
import { radius, useStyles, type Theme } from '../../theme';

const NOT_A_LICENCE_CODE = 'Not a licence code';

const TYPING_ERRORS = {
  valid: undefined,
  malformed: `${NOT_A_LICENCE_CODE}. A code has 16 letters and digits after FERRULE.`,
  checksumMismatch: 'This code has a typing error. Compare it with the certificate.',
};

export function ActivationForm() {
  const styles = useStyles(createStyles);
  const { licence, services } = useRuntime();
  const [scannerState, setScannerState] = useState<'closed' | 'open' | 'rejectedCode' | 'denied'>('closed');
  const [code, setCode] = useState('');
  const [typingError, setTypingError] = useState<string>();

  const activateLicence = async (text: string) => {
    const result = await runAction('The licence could not be stored', () => licence.activateLicence(text));
    if (result?.status === 'valid') services.system.playHaptic('success');
    return result?.status;
  };
  const submitScannedCode = async (text: string) =>
    setScannerState((await activateLicence(text)) ? 'rejectedCode' : 'closed');
  const submitTypedCode = async () => setTypingError(TYPING_ERRORS[(await activateLicence(code)) ?? 'valid']);

  return (
    <>
      <Text color="secondary">
        Without a licence, Ferrule holds one project and works with the simulator. A licence unlocks real
        controllers and any number of projects.
      </Text>
      {scannerState === 'denied' && <CameraDeniedNotice alternative="type the code below" />}
      {scannerState === 'closed' || scannerState === 'denied' ? (
        <HeroButton
          isPrimary={scannerState === 'closed'}
          icon="qr-code-outline"
          title="Scan the QR code"
          subtitle="On your licence certificate"
          onPress={() => setScannerState('open')}
        />
      ) : (
        <>
          <View style={styles.scanner}>
            <services.QrScanner onScan={submitScannedCode} onDenied={() => setScannerState('denied')} />
          </View>
          {scannerState === 'rejectedCode' && (
            <Notice
              tone="error"
              title={NOT_A_LICENCE_CODE}
              message="Scan the QR code on the licence certificate."
            />
          )}
          <Button label="Stop scanning" onPress={() => setScannerState('closed')} />
        </>
      )}
      <TextField
        label="Licence code"
        placeholder="FERRULE-····-····-····-····"
        autoCapitalize="characters"
        returnKeyType="done"
        value={code}
        error={typingError}
        onChangeText={setCode}
        onSubmitEditing={submitTypedCode}
      />
      <Button variant={code ? 'primary' : 'secondary'} label="Activate" onPress={submitTypedCode} />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scanner: {
      height: 240,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
      backgroundColor: colors.card,
    },
  });
