/**
 * Creates an element. A string child becomes a text node, so names stay text.
 * @param {string} tagName
 * @param {object} properties
 * @param {...(Node | string | false | null)} children
 * @returns {HTMLElement}
 */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

/**
 * Creates a row of controls that wraps.
 * @param {...(Node | false)} children
 * @returns {HTMLElement}
 */
export function createRow(...children) {
  return createElement('div', { className: 'row' }, ...children);
}

/**
 * Creates a button.
 * @param {string} text
 * @param {() => void} onclick
 * @param {object} [properties]
 * @returns {HTMLElement}
 */
export function createButton(text, onclick, properties) {
  return createElement('button', { ...properties, onclick }, text);
}

/**
 * Creates a drop-down list.
 * @param {object} options
 * @param {string} options.label
 * @param {(string | [string, string])[]} options.choices Values, or pairs of value and text.
 * @param {string} options.value
 * @param {(value: string) => void} options.onChange
 * @returns {HTMLElement}
 */
export function createSelect({ label, choices, value, onChange }) {
  const options = choices.map((choice) => {
    const [optionValue, text = optionValue] = [choice].flat();
    return new Option(text, optionValue, false, optionValue === value);
  });
  function onchange({ target }) {
    target.blur();
    onChange(target.value);
    // The next render shows the new state. Without one, the same choice must be possible again.
    target.value = value;
  }
  return createElement('select', { ariaLabel: label, onchange }, ...options);
}

/**
 * Creates a drop-down list with a visible label.
 * @param {Parameters<typeof createSelect>[0]} options
 * @returns {HTMLElement}
 */
export function createField(options) {
  return createElement(
    'label',
    {},
    createElement('span', {}, options.label),
    createSelect(options),
  );
}
