import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';

/**
 * Edits the rules of `kind`. `groupedRules` are the rules as they were when the screen was opened
 * or the mode changed. `refusedApp` is the app that the free limit has just refused.
 */
export function useAppRuleEditor(kind) {
  const {appRules} = useServices();
  const [groupedRules, setGroupedRules] = useState([]);
  const [refusedApp, setRefusedApp] = useState(null);
  const deferredRuleRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      // The service still refuses the rule if the user returns without Pro.
      if (deferredRuleRef.current !== null) appRules.addRule(deferredRuleRef.current);
      deferredRuleRef.current = null;
      setGroupedRules(appRules.getSnapshot().filter(rule => rule.kind === kind));
    }, [appRules, kind]),
  );

  const setAppChecked = useCallback(
    (app, isChecked) => {
      if (!isChecked) appRules.removeRule({...app, kind});
      else if (!appRules.addRule({...app, kind})) setRefusedApp(app);
    },
    [appRules, kind],
  );

  return {
    groupedRules,
    refusedApp,
    setAppChecked,
    dismissRefusal: () => setRefusedApp(null),
    /** Tries the refused app again when the user returns to this screen. */
    deferRefusedApp() {
      deferredRuleRef.current = {...refusedApp, kind};
      setRefusedApp(null);
    },
  };
}
