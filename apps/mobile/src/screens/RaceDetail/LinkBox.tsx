import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, showFailure, showToast } from '../../components/common';
import { canShareLinks, copyLink, shareLink } from '../../services/links';
import { layout } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  url: string;
  /** Which link this is, for a screen reader. */
  name: string;
  /** Goes before the link in a message. */
  words: string;
}

/** A link with the buttons that copy and send it. */
export function LinkBox({ url, name, words }: Props) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'link' });
  const canShare = canShareLinks();

  async function copy() {
    if (await copyLink(url)) showToast(t('copied'));
    else showToast(t('copyFailed'), { kind: 'error' });
  }

  return (
    <>
      <View style={styles.address}>
        <AppText variant="small" selectable numberOfLines={1}>
          {url}
        </AppText>
      </View>
      <View style={layout.buttons}>
        {canShare && (
          <Button
            compact
            icon="share-outline"
            label={t('share')}
            spokenLabel={t('shareNamed', { name })}
            onPress={() => void shareLink(url, words).catch(showFailure)}
            style={layout.sharedButton}
          />
        )}
        <Button
          compact
          variant={canShare ? 'outline' : 'primary'}
          icon="copy-outline"
          label={t('copy')}
          spokenLabel={t('copyNamed', { name })}
          onPress={() => void copy().catch(showFailure)}
          style={layout.sharedButton}
        />
      </View>
    </>
  );
}
