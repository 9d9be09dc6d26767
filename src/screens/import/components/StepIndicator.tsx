import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

const STEPS = ['file', 'columns', 'preview', 'import'] as const;

export function StepIndicator({completedCount}: {completedCount: number}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      {STEPS.map((step, index) => {
        const color = index <= completedCount ? 'primary-text' : 'secondary';
        return (
          <View key={step} className="flex-1 gap-1.5">
            <View className={`h-1 rounded-full ${index <= completedCount ? 'bg-primary' : 'bg-border'}`} />
            <View className="flex-row items-center gap-1">
              {index < completedCount && <Icon name="check" size={14} color={color} />}
              <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
                {t(`imports.steps.${step}`)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
