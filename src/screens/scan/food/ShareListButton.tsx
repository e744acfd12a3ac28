import type { ReactElement } from 'react';
import { shareShoppingList } from '../../../actions/scan/shareShoppingList';
import { IconButton } from '../../../components/IconButton';
import { useVoice } from '../../../hooks/useVoice';
import type { ListExtent } from '../../../wording/scan/wordShoppingList';

export function ShareListButton({ extent }: { extent: ListExtent }): ReactElement {
  const voice = useVoice();
  return (
    <IconButton
      icon="share"
      label={voice.t('scan.fit.share')}
      onPress={() => shareShoppingList(extent, voice)}
    />
  );
}
