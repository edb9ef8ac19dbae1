import {Icon} from './Icon';
import {Row} from './Row';

export function RadioRow({isSelected, ...props}) {
  return (
    <Row role="radio" aria-checked={isSelected} {...props}>
      {isSelected && <Icon name="check" color="primary" />}
    </Row>
  );
}
