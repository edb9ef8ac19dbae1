import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

/** A row that opens a screen or a sheet. With large text, `value` moves under the title. */
export function LinkRow({value, subtitle, children, ...props}) {
  const isLargeText = useIsLargeText();
  return (
    <Row subtitle={isLargeText ? (value ?? subtitle) : subtitle} {...props}>
      {value && !isLargeText && <AppText color="textMuted">{value}</AppText>}
      {children}
      <Icon name="chevron" color="textMuted" size={12} />
    </Row>
  );
}
