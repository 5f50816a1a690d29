import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainStackParams } from '@/common/services/navigationTypes';

export const useMainNavigation = useNavigation<NativeStackNavigationProp<MainStackParams>>;
