import {fireEvent, isHiddenFromAccessibility, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {openRoute, SCREEN_ROUTES} from '../support/screenRoutes';
import {runAction} from '../support/userActions';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'adjustable', 'searchbox'];
const CHECKABLE_ROLES = ['radio', 'switch', 'checkbox'];

/** Finds the controls by their handlers, so that one without a role is found too. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    ({type, props}) =>
      typeof type === 'string' &&
      Boolean(props.onClick || props.onAccessibilityAction || props.onChangeText),
  ).filter(element => !isHiddenFromAccessibility(element));
}

function describeControl(control) {
  const {role, accessibilityRole, accessibilityLabel, accessibilityState} = control.props;
  const [firstText] = within(control).queryAllByText(/\S/);
  return {
    role: role ?? accessibilityRole,
    name: accessibilityLabel ?? control.props['aria-label'] ?? firstText?.props.children,
    isChecked: accessibilityState?.checked,
  };
}

function isFullyDescribed({role, name, isChecked}) {
  const hasState = !CHECKABLE_ROLES.includes(role) || typeof isChecked === 'boolean';
  return CONTROL_ROLES.includes(role) && Boolean(name) && hasState;
}

test.each(SCREEN_ROUTES)('every control on $name has a role, a name and a state', async route => {
  await openRoute(route);

  const controls = listControls().map(describeControl);

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(control => !isFullyDescribed(control))).toEqual([]);
});

test.each(SCREEN_ROUTES)('every enabled control on $name dims while pressed', async route => {
  await openRoute(route);
  const controls = listControls().filter(
    ({props}) => props.onClick && !props.accessibilityState.disabled,
  );

  await runAction(() => controls.forEach(control => fireEvent(control, 'pressIn')));

  const undimmedControls = controls.filter(
    ({props}) => (StyleSheet.flatten(props.style).opacity ?? 1) === 1,
  );
  expect(undimmedControls.map(describeControl)).toEqual([]);
});
