import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {Icon} from './Icon';

const IMAGE_STYLE = {width: 40, height: 40};

/** Each row loads its own icon, so a long list draws only the icons that are scrolled to. */
export function AppIcon({packageId}) {
  const {system} = useServices();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    system.getAppIconUri(packageId).then(setUri, () => setUri(null));
  }, [system, packageId]);

  if (uri !== null) return <Image aria-hidden source={{uri}} style={IMAGE_STYLE} />;
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-surfaceMuted">
      <Icon name="apps" color="outline" />
    </View>
  );
}
