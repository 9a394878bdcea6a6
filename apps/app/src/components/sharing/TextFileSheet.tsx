import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { BottomSheet, ListRow, Notice } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-adapters';
import { decodeTextInSteps, type TextEncoding } from '@/utils/decode-text';
import { runInSlices } from '@/utils/run-in-slices';

const MEGABYTE = 1024 * 1024;

const ENCODINGS = [
  { encoding: 'utf-8', title: 'UTF-8', sourcesKey: 'textFile.utf8Sources' },
  { encoding: 'shift_jis', title: 'Shift_JIS', sourcesKey: 'textFile.shiftJisSources' },
] as const;

type TextFileSheetProps = {
  maxMegabytes: number;
  /** The title of each encoding's row: the programs that write that encoding. Default: spreadsheet programs. */
  sourceNames?: Record<TextEncoding, string>;
  onRead: (text: string, fileName: string) => void;
  onClose: () => void;
};

/** Asks for the encoding, opens the system's file picker, and closes once a file has been decoded. */
export function TextFileSheet({
  maxMegabytes,
  sourceNames,
  onRead,
  onClose,
}: TextFileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();

  /** Resolves to an error message when the file is rejected, and to null when it is read or the picker is cancelled. */
  async function readFile(encoding: TextEncoding): Promise<string | null> {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.byteCount > maxMegabytes * MEGABYTE) return t('textFile.tooLarge', { maxMegabytes });

    const text = await runInSlices(decodeTextInSteps(await file.readBytes(), encoding));
    if (text === undefined) return t('textFile.wrongEncoding');
    onClose();
    onRead(text, file.name);
    return null;
  }

  const {
    mutate,
    data: rejectionMessage,
    variables,
    isPending,
    isError,
  } = useMutation({ mutationFn: readFile });
  const errorMessage = isError ? t('textFile.readFailed') : rejectionMessage;

  return (
    <BottomSheet title={t('textFile.title')} onClose={onClose}>
      {errorMessage && <Notice tone="error" icon="alert-circle" message={errorMessage} />}
      <View>
        {ENCODINGS.map(({ encoding, title, sourcesKey }) => (
          <ListRow
            key={encoding}
            icon="document-text"
            title={sourceNames?.[encoding] ?? t(sourcesKey)}
            description={title}
            accessory={
              isPending && variables === encoding ? <ActivityIndicator color={COLORS.primary} /> : undefined
            }
            isDisabled={isPending}
            onPress={() => mutate(encoding)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
