import { useNavigation } from '@react-navigation/native';
import { rulesText } from '../../../i18n/rules';
import type { RootStackParams } from '../../../navigation/routes';
import { showToast } from '../../../shared/services/toast';
import { useCanAddWedding } from '../../../stores/weddings/weddingEdits';

/** Opens the form, or Purchase when saving it would go over the cap, so that nobody types in vain. */
export function useOpenWeddingForm(): (params: RootStackParams['WeddingForm']) => void {
  const navigation = useNavigation();
  const canAdd = useCanAddWedding();
  return (params) => {
    if (canAdd || params.mode === 'rename') return navigation.navigate('WeddingForm', params);
    showToast(rulesText.weddingCap);
    navigation.navigate('Purchase');
  };
}
