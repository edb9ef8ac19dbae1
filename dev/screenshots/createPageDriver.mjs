const ACTION_TIMEOUT_MS = 15000;

/** Steps that find controls by translation key, so that every state works in every language. */
export function createPageDriver(page, strings) {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = page.locator('.phone, [aria-modal]');

  /** Returns the longest literal part of the string, without its placeholders. */
  function getText(key) {
    const template = key.split('.').reduce((value, name) => value[name], strings);
    return template
      .split(/{{\w+}}/)
      .sort((first, second) => second.length - first.length)[0]
      .trim();
  }

  const findControl = (role, name) => phone.getByRole(role, {name}).last();

  return {
    page,
    findByKey: (role, key) => findControl(role, getText(key)),
    pressControl: (role, name) => findControl(role, name).click(),
    pressButton: key => findControl('button', getText(key)).click(),
    pressRadio: key => findControl('radio', getText(key)).click(),
    openTab: name => findControl('tab', getText(`tabs.${name}`)).click(),
    scrollTo: key =>
      phone
        .getByText(getText(key))
        .last()
        .evaluate(element => element.scrollIntoView({block: 'center'})),
    /** Calls a method of the fake device. */
    callDevice: (methodName, ...args) =>
      page.evaluate(call => window.previewSession.device[call.methodName](...call.args), {
        methodName,
        args,
      }),
  };
}
