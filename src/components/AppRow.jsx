import {View} from 'react-native';
import {AppIcon} from './AppIcon';
import {Icon} from './Icon';
import {Row} from './Row';

export function AppRow({app, note, isChecked, disabled = false, onPress}) {
  const boxClasses = isChecked ? 'border-primary bg-primary' : 'border-outline bg-transparent';
  return (
    <View className={disabled ? 'opacity-50' : 'opacity-100'}>
      <Row
        role="checkbox"
        aria-checked={isChecked}
        aria-label={note ? `${app.label}, ${note}` : app.label}
        disabled={disabled}
        onPress={onPress}
        leading={<AppIcon packageId={app.packageId} />}
        title={app.label}
        titleLineCount={2}
        subtitle={note}
      >
        <View className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${boxClasses}`}>
          {isChecked && <Icon name="check" color="onPrimary" size={14} />}
        </View>
      </Row>
    </View>
  );
}
