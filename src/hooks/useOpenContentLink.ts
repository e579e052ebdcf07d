import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ContentLink } from '../domain/learn/content';
import type { RootStackParamList } from '../navigation/types';

export function useOpenContentLink(): (link: ContentLink) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return link => {
    switch (link.type) {
      case 'guide':
        // `navigate` would replace the parameters of an open guide, so Back could not return to it.
        return navigation.push('Guide', { guideId: link.id });
      case 'calculator':
        return navigation.navigate('Calculator', { calculatorId: link.id });
      case 'checklist':
        return navigation.navigate('Checklist', { checklistId: link.id });
    }
  };
}
