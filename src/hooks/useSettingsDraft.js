import {useState} from 'react';
import {SETTING_RANGES} from '../constants/settings';
import {useServices, useSettings} from '../context/ServicesContext';

/** Lets a screen show the value under the finger while only the released value is stored. */
export function useSettingsDraft() {
  const {updateSettings} = useServices().settings;
  const [draft, setDraft] = useState(null);
  const settings = {...useSettings(), ...draft};

  /** Returns the props that connect a slider or the anchor grid to the setting `name`. */
  function bindSetting(name) {
    return {
      value: settings[name],
      range: SETTING_RANGES[name],
      onDrag: value => setDraft(current => (current?.[name] === value ? current : {[name]: value})),
      onChange(value) {
        updateSettings({[name]: value});
        setDraft(null);
      },
    };
  }

  return {settings, bindSetting, updateSettings};
}
