import {
  buildMachineRows,
  dragMachine,
  getMachineNames,
  launchApp,
  launchSignedIn,
} from '../support/app/driver';
import { drawAndroidWidget, listTexts } from '../support/app/widgets';

async function dragMachineCToTop() {
  const services = await launchSignedIn({
    isPremium: true,
    machines: buildMachineRows('A', 'B', 'C'),
  });
  await dragMachine('C', 0);
  return services;
}

function getSmallWidgetNames({ widgets }) {
  const texts = listTexts(drawAndroidWidget('MachineSmall', widgets.getLastSnapshot()));
  return texts.filter((text) => ['A', 'B', 'C'].includes(text));
}

test('the small widget shows the machine that was dragged to the top', async () => {
  const services = await dragMachineCToTop();

  expect(getSmallWidgetNames(services)).toEqual(['C']);
});

test('the order persists after a restart, in the app and in the small widget', async () => {
  const services = await dragMachineCToTop();

  await launchApp(services);

  expect(getMachineNames()).toEqual(['C', 'A', 'B']);
  expect(getSmallWidgetNames(services)).toEqual(['C']);
});
