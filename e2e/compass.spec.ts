import {
  DISCLOSURE_TEXT,
  getCompassReplies,
  openCompass,
  sendCompassMessage,
  submitCompassMessage,
  tapNotification,
  URGENT_TEXT,
  waitForPush,
  waitForPushDevice,
} from './support/compass';
import { PASSWORD, PIN } from './support/family';
import {
  expect,
  getButton,
  getField,
  getText,
  openTab,
  test,
  typeDigits,
} from './support/fixtures';
import { openChildDetail } from './support/home';
import { readDeviceStorage, restartApp } from './support/offline';

test('an urgent message creates an alert and a push reaches the parent’s device', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  const parentPage = await openParentDevice(family);
  const deviceId = await waitForPushDevice(family);
  const childPage = await openChildDevice(family);
  await openCompass(childPage);

  await sendCompassMessage(childPage, URGENT_TEXT);

  await expect(parentPage.getByTestId('alert-banner')).toContainText('Maya may need you');
  await expect(getText(childPage, /told your grown-ups/)).toBeVisible();
  const push = await waitForPush(deviceId);
  expect(JSON.stringify(push)).not.toContain('hurt');
  await tapNotification(parentPage, push.data);
  await expect(getText(parentPage, URGENT_TEXT)).toBeVisible();
  await getButton(parentPage, 'Mark handled').click();
  await expect(getText(parentPage, /Marked handled by Ada/)).toBeVisible();
});

test('a disclosure about the household alerts without its text', async ({
  family,
  openChildDevice,
  openParentDevice,
}) => {
  const childPage = await openChildDevice(family);
  await openCompass(childPage);
  await sendCompassMessage(childPage, DISCLOSURE_TEXT);

  const parentPage = await openParentDevice(family);
  await openTab(parentPage, 'Wellbeing');

  await expect(getText(parentPage, /Maya could use some support/)).toBeVisible();
  expect(await parentPage.content()).not.toContain(DISCLOSURE_TEXT);
});

test('a message whose reply is lost with the connection is stored and shown once', async ({
  family,
  openChildDevice,
}) => {
  const page = await openChildDevice(family);
  let droppedReplyCount = 0;
  await page.routeWebSocket(/socket$/, (client) => {
    const server = client.connectToServer();
    server.onMessage((frame) => {
      const shouldDrop = droppedReplyCount === 0 && frame.includes('compass.reply');
      if (!shouldDrop) return client.send(frame);
      droppedReplyCount += 1;
      void client.close();
    });
  });
  await page.reload();
  await getButton(page, 'Maya').click();
  await typeDigits(page, PIN);
  await openCompass(page);

  await submitCompassMessage(page, 'we played tag');

  await expect(getCompassReplies(page)).toHaveCount(1);
  await expect(getText(page, /^we played tag$/)).toHaveCount(1);
  expect(droppedReplyCount).toBe(1);
  expect((await family.children[0].api.get('/compass/messages')).items).toHaveLength(2);
});

test('a message that never left the device raises its alert after a restart', async ({
  family,
  openChildDevice,
}) => {
  const [child] = family.children;
  const page = await openChildDevice(family);
  let isDroppingMessages = true;
  await page.routeWebSocket(/socket$/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => isDroppingMessages || server.send(frame));
  });
  await restartApp(page, child);
  await openCompass(page);
  await submitCompassMessage(page, URGENT_TEXT);
  await expect.poll(() => readDeviceStorage(page)).toContain('pg1.');
  await page.reload();
  isDroppingMessages = false;

  await restartApp(page, child);

  await expect.poll(async () => (await family.api.get('/alerts')).items).toHaveLength(1);
  await openTab(page, 'Compass');
  await expect(getText(page, /told your grown-ups/)).toHaveCount(1);
});

test('no message text enters the device’s storage', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openCompass(page);
  await sendCompassMessage(page, 'marker we played tag');
  await page.reload();
  await getButton(page, 'Maya').click();
  await typeDigits(page, PIN);
  await openTab(page, 'Compass');

  await expect(getText(page, 'marker we played tag')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('marker');
});

test('a child asks to talk from the PIN screen', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await page.reload();
  await getButton(page, 'Maya').click();

  await getButton(page, /help/i).click();
  await getButton(page, 'Tell my grown-up I want to talk').click();
  await getButton(page, 'Tell Ada').click();

  await expect(getText(page, /We’ve told Ada/)).toBeVisible();
  expect((await family.api.get('/wellbeing')).openAlerts[0].kind).toBe('talk_request');
});

test('a tapped alert asks for the password while a child’s profile is open', async ({
  family,
  openParentDevice,
}) => {
  const page = await openParentDevice(family);
  const deviceId = await waitForPushDevice(family);
  await openChildDetail(page, 'Pair a device');
  await getButton(page, /^Share this phone instead/).click();
  await typeDigits(page, PIN);
  await openCompass(page);
  await sendCompassMessage(page, URGENT_TEXT);

  await tapNotification(page, (await waitForPush(deviceId)).data);

  await getField(page, 'Password').fill(PASSWORD);
  await expect(getText(page, URGENT_TEXT)).toBeHidden();
  await getField(page, 'Password').press('Enter');
  await expect(getText(page, 'What to do')).toBeVisible();
  await expect(getText(page, URGENT_TEXT)).toBeVisible();
});

test('an urgent reply opens at its first line on a small phone', async ({
  family,
  openChildDevice,
}) => {
  const viewport = { width: 320, height: 640 };
  const page = await openChildDevice(family, family.children[0], { viewport });
  await openCompass(page);

  await sendCompassMessage(page, URGENT_TEXT);

  const link = await getButton(page, 'What your grown-ups can see').boundingBox();
  const getReplyTop = async () => Math.round((await getCompassReplies(page).boundingBox()).y);
  await expect.poll(getReplyTop).toBeGreaterThanOrEqual(Math.floor(link.y + link.height) - 1);
});
