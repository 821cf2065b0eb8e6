import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { seriesFileStrings as strings } from '@/core/i18n/series-file';
import { SPACING } from '@/core/theme/dimensions';
import { TEXT_VARIANTS } from '@/core/theme/typography';
import { loadSeriesFile, type SeriesFile } from '@/domain/import/series-file';

import { AppText } from '../AppText';
import { useAction } from '../useAction';
import { ParseProblems } from './ParseProblems';
import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { CrossSection } from '../graphics/CrossSection';
import { Card, CardSection } from '../layout/Card';
import { ScrollContent } from '../layout/ScreenContainer';
import { Column, Row } from '../layout/Stack';

type SeriesFileChooserProps = {
  title: string;
  message: string;
  text: string;
  setText: (text: string) => void;
  readPickedFile: () => Promise<SeriesFile | null>;
  readClipboard: () => Promise<SeriesFile>;
  /** Receives only a file with at least one series. */
  onLoad: (file: SeriesFile) => Promise<void>;
  /** Returns to the file that was loaded before, if there is one. */
  onCancel: (() => void) | null;
};

/** Takes a file from the device's picker or pasted text, and explains a file without any series. */
export function SeriesFileChooser(props: SeriesFileChooserProps): ReactElement {
  const { title, message, text, setText, readPickedFile, readClipboard, onLoad, onCancel } = props;
  const [refusedFile, setRefusedFile] = useState<SeriesFile | null>(null);

  const load = useAction(async (readFile: () => Promise<SeriesFile | null>) => {
    Keyboard.dismiss();
    const file = await readFile();
    if (!file) return;
    if (file.result.series.length === 0) setRefusedFile(file);
    else await onLoad(file);
  }, strings.readFailed);

  return (
    <ScrollContent>
      {refusedFile && (
        <ParseProblems
          result={refusedFile.result}
          errorsTitle={strings.notRead(refusedFile.source.name ?? strings.pastedText)}
        />
      )}
      <Card>
        <CardSection style={styles.fileSection}>
          <Column gap="sm" align="center">
            {!refusedFile && <CrossSection size={96} />}
            <AppText variant="title" role="heading" align="center">
              {title}
            </AppText>
            <AppText variant="detail" color="foregroundMuted" align="center">
              {message}
            </AppText>
          </Column>
          <Button
            label={strings.chooseFile}
            icon={FolderOpen}
            isPending={load.isPending}
            onPress={() => load.run(readPickedFile)}
          />
        </CardSection>
      </Card>
      <Column>
        <Row wrap justify="space-between">
          <AppText variant="heading" role="heading">
            {strings.pasteHeading}
          </AppText>
          <Button
            variant="text"
            label={strings.paste}
            icon={ClipboardPaste}
            onPress={() => load.run(readClipboard)}
          />
        </Row>
        <TextField
          label={strings.textLabel}
          hidesLabel
          placeholder={strings.textPlaceholder}
          value={text}
          onChangeText={setText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          style={styles.textInput}
        />
      </Column>
      <Button
        variant="secondary"
        label={strings.previewText}
        disabled={text === ''}
        onPress={() => load.run(() => loadSeriesFile({ name: null, content: text }))}
      />
      {onCancel && <Button variant="text" label={strings.keepFile} onPress={onCancel} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  fileSection: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  textInput: { ...TEXT_VARIANTS.code, height: 148 },
});
