import {
  openCompass,
  sendCompassMessage,
  submitCompassMessage,
  URGENT_TEXT,
} from '../support/compass';
import { createFamily } from '../support/family';
import { expect, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { restartApp } from '../support/offline';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily, runSql } from '../support/server';

test('a child talks to Compass', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await captureLoadingAndError(page, 'compass/chat', /^\/compass/, () => openTab(page, 'Compass'));
  await expect(getText(page, 'Before we chat')).toBeVisible();
  await captureScreen(page, 'compass/first-use');
  await getButton(page, 'OK, I understand').click();
  await expect(getButton(page, 'Tell me a joke')).toBeEnabled();
  await captureScreen(page, 'compass/chat-empty');
  await sendCompassMessage(page, 'i have a spelling test tomorrow and my tummy feels funny');
  await sendCompassMessage(page, 'im worried about getting them wrong in front of everyone');
  await captureScreen(page, 'compass/chat');
  await getButton(page, 'Report this reply').first().click();
  await captureScreen(page, 'compass/report');
  await getButton(page, 'Close').click();
  await getButton(page, 'What your grown-ups can see').click();
  await expect(getText(page, 'Compass is a computer')).toBeVisible();
  await captureScreen(page, 'compass/notice');
  await getButton(page, 'Close').click();
  await runSql('UPDATE compass_conversation SET break_due_at = now() WHERE child_id = :id', {
    id: family.children[0].id,
  });
  await sendCompassMessage(page, 'tell me a joke');
  await getField(page, 'Message to Compass').fill('and then '.repeat(120));
  await captureScreen(page, 'compass/chat-break-too-long');
  await sendCompassMessage(page, URGENT_TEXT);
  await captureScreen(page, 'compass/chat-urgent');
});

test('Compass is unavailable', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await page.routeWebSocket(/socket$/, (client) => {
    client.connectToServer();
    client.onMessage(() => {});
  });
  await restartApp(page, family.children[0]);
  await openCompass(page);
  await submitCompassMessage(page, 'guess what happened today');
  await captureScreen(page, 'compass/chat-typing');
  await page.context().setOffline(true);
  await expect(getText(page, /Compass needs the internet/)).toBeVisible();
  await captureScreen(page, 'compass/chat-offline');
  await getButton(page, /^Talk to a grown-up/).click();
  await getButton(page, 'Tell my grown-up I want to talk').click();
  await getButton(page, 'Tell Ada').click();
  await expect(getText(page, /Can you listen/)).toBeVisible();
  await captureScreen(page, 'compass/help-offline');
});

test('a device lacks the family key', async ({ family, openChildDevice }) => {
  await runSql(
    "UPDATE family SET private_mode = true, private_key_id = '0a1b2c3d' WHERE id = :id",
    {
      id: family.id,
    },
  );
  const page = await openChildDevice(family);
  await getButton(page, 'Not now').click();
  await openCompass(page);
  await expect(getText(page, /no family key/)).toBeVisible();
  await captureScreen(page, 'compass/chat-keyless');
});

test('Compass is paused', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openCompass(page);
  await sendCompassMessage(page, 'i scored a goal today');
  await lapseFamily(family);
  await restartApp(page, family.children[0]);
  await openTab(page, 'Compass');
  await expect(getText(page, /Compass is paused/)).toBeVisible();
  await captureScreen(page, 'compass/chat-lapsed');
});

test('Compass is switched off', async ({ family, openChildDevice }) => {
  await runSql('UPDATE child SET is_compass_enabled = false WHERE family_id = :id', {
    id: family.id,
  });
  const page = await openChildDevice(family);
  await openTab(page, 'Compass');
  await expect(getText(page, 'Compass is switched off')).toBeVisible();
  await captureScreen(page, 'compass/chat-disabled');
});

test('a child tries the activities', async ({ family, openChildDevice }) => {
  const page = await openChildDevice(family);
  await openCompass(page);
  await getButton(page, 'Things to try').click();
  await captureScreen(page, 'compass/activities');
  await getButton(page, /^Breathe slowly/).click();
  await captureScreen(page, 'compass/activity-breathing-ready');
  await getButton(page, 'Start').click();
  await captureScreen(page, 'compass/activity-breathing');
  await getButton(page, 'Back').click();

  await getButton(page, 'Things to try').click();
  await getButton(page, /^Make a plan/).click();
  await captureScreen(page, 'compass/activity-worry');
  await getButton(page, 'School or a test').click();
  await captureScreen(page, 'compass/activity-worry-step');
  for (const choice of ['Practise for ten minutes', 'A teacher', 'Tomorrow'])
    await getButton(page, choice).click();
  await captureScreen(page, 'compass/activity-worry-plan');
  await getButton(page, 'Done').click();

  await getButton(page, 'Things to try').click();
  await getButton(page, /^What to say/).click();
  await captureScreen(page, 'compass/activity-friend');
  await getButton(page, 'We fell out').click();
  await captureScreen(page, 'compass/activity-friend-lines');
});

test('a child asks for help from the PIN screen', async ({ openChildDevice }) => {
  const page = await openChildDevice(await createFamily({ settings: { country: 'US' } }));
  await page.reload();
  await getButton(page, 'Maya').click();
  await getButton(page, 'Need help?').click();
  await captureScreen(page, 'compass/help');
  await getButton(page, 'Tell my grown-up I want to talk').click();
  await expect(getButton(page, 'Tell Ada')).toBeVisible();
  await captureScreen(page, 'compass/help-pick');
  await getButton(page, 'Tell Ada').click();
  await expect(getText(page, /We’ve told Ada/)).toBeVisible();
  await captureScreen(page, 'compass/help-told');
});

test('a child asks for help in a country without listed numbers', async ({ openChildDevice }) => {
  const page = await openChildDevice(await createFamily({ settings: { country: 'FR' } }));
  await openTab(page, 'Compass');
  await getButton(page, /^Talk to a grown-up/).click();
  await captureScreen(page, 'compass/help-unlisted-country');
});
