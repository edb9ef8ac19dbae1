import {Row} from './Row';
import {SwitchTrack} from './SwitchTrack';

export function SwitchRow({isOn, onChange, ...props}) {
  return (
    <Row role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <SwitchTrack isOn={isOn} />
    </Row>
  );
}
