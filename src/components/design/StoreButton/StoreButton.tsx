import { useNavigation } from '@react-navigation/native';

import { BalanceBadge } from '../../ui/BalanceBadge/BalanceBadge';

/** The balance badge as a link to the Store. */
export function StoreButton() {
  const navigation = useNavigation();
  return <BalanceBadge onPress={() => navigation.navigate('Store')} />;
}
