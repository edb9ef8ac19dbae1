import {View} from 'react-native';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {PERMISSIONS} from '../../../constants/permissions';

export function StepHeader({stepIndex}) {
  return (
    <ScreenHeader>
      <View className="flex-1 flex-row gap-1.5">
        {PERMISSIONS.map(({name}, index) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
    </ScreenHeader>
  );
}
