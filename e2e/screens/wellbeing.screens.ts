import { randomUUID } from 'node:crypto';

import { openCompass, sendCompassMessage, URGENT_TEXT } from '../support/compass';
import { createFamily, MAYA, THEO } from '../support/family';
import { expect, getButton, getText, openTab, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { lapseFamily, runSql } from '../support/server';

function createSnapshots(child) {
  return runSql(
    `INSERT INTO snapshot (id, child_id, week_of, mood, summary, conversation_starter)
     SELECT gen_random_uuid(), :id, date_trunc('week', now())::date - 7 * week::int, mood,
       :summary, 'What were the best and trickiest bits of school this week?'
     FROM unnest(ARRAY['good', 'mixed', 'good', NULL, 'low', 'mixed', 'good', 'mixed'])
       WITH ORDINALITY AS weeks (mood, week)`,
    {
      id: child.id,
      summary:
        'Talked to Compass on 4 days, mostly about friends and money. There was some worry on ' +
        'Tuesday, and things sounded brighter afterwards. Also finished 12 chores.',
    },
  );
}

function createAlert(family, child, { excerpt = null, sealedExcerpt = null, category = null }) {
  return runSql(
    `INSERT INTO alert (id, family_id, child_id, kind, message_id, excerpt, sealed_excerpt,
       category, is_category_disclosable, created_at)
     VALUES (gen_random_uuid(), :familyId, :childId, 'urgent_message', gen_random_uuid(),
       :excerpt, :sealedExcerpt, :category, false, now())`,
    { familyId: family.id, childId: child.id, excerpt, sealedExcerpt, category },
  );
}

test('a new parent opens Wellbeing', async ({ family, openParentDevice }) => {
  const page = await openParentDevice(family);
  await captureLoadingAndError(page, 'wellbeing/overview', /^\/wellbeing/, () =>
    openTab(page, 'Wellbeing'),
  );
  await expect(getText(page, 'No open alerts')).toBeVisible();
  await captureScreen(page, 'wellbeing/overview-empty');
  await captureLoadingAndError(page, 'wellbeing/alerts', /^\/alerts/, () =>
    getButton(page, 'All alerts').click(),
  );
  await expect(getText(page, 'No alerts so far')).toBeVisible();
  await captureScreen(page, 'wellbeing/alerts-empty');

  await page.evaluate(() => localStorage.setItem('dev.pushPermission', 'undetermined'));
  await page.reload();
  await expect(getText(page, 'Hear straight away')).toBeVisible();
  await captureScreen(page, 'wellbeing/push-permission');
  await getButton(page, 'Not now').click();
  await openTab(page, 'Wellbeing');
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'wellbeing/overview-push-off');
});

test('a parent reads an alert and the snapshots', async ({ openParentDevice }) => {
  const family = await createFamily({ children: [MAYA, THEO] });
  await createSnapshots(family.children[0]);
  await createAlert(family, family.children[1], {
    excerpt: 'some big kids said they will hurt me after school',
    category: 'bullying',
  });
  const page = await openParentDevice(family);
  await openTab(page, 'Wellbeing');
  await expect(getText(page, 'Good week')).toBeVisible();
  await captureScreen(page, 'wellbeing/overview');
  await getButton(page, 'How to help').last().click();
  await expect(getText(page, 'What to do')).toBeVisible();
  await captureScreen(page, 'wellbeing/alert');
  await getButton(page, 'Mark handled').click();
  await expect(getText(page, /Marked handled by/)).toBeVisible();
  await captureScreen(page, 'wellbeing/alert-handled');
  await getButton(page, 'Back').click();
  await getButton(page, 'Earlier weeks').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wellbeing/overview-snapshot');
  await captureLoadingAndError(page, 'wellbeing/snapshots', /snapshots$/, () =>
    getButton(page, 'Earlier weeks').click(),
  );
  await expect(getText(page, 'Hard week')).toBeVisible();
  await captureScreen(page, 'wellbeing/snapshots');
});

test('alerts arrive without a readable excerpt', async ({ openChildDevice, openParentDevice }) => {
  const family = await createFamily({ children: [{ ...MAYA, name: 'Maximiliana-Josephine' }] });
  const [child] = family.children;
  await createAlert(family, child, {});
  await createAlert(family, child, {
    sealedExcerpt: `pg1.0a1b2c3d.${'A'.repeat(40)}`,
    category: 'running_away',
  });
  const page = await openParentDevice(family);
  await openTab(page, 'Wellbeing');
  await expect(getButton(page, 'Add the family key')).toBeVisible();
  await captureScreen(page, 'wellbeing/overview-no-excerpt');
  await getButton(page, 'Mark handled').first().click();
  await getButton(page, 'All alerts').click();
  await expect(getText(page, /^Handled$/)).toBeVisible();
  await captureScreen(page, 'wellbeing/alerts');
  await captureLoadingAndError(page, 'wellbeing/alert', /^\/alerts\//, () =>
    getText(page, /^Handled$/).click(),
  );
  await expect(getText(page, 'What to do')).toBeVisible();
  await captureScreen(page, 'wellbeing/alert-locked');
  await getButton(page, 'Back').click();

  const childPage = await openChildDevice(family);
  await openCompass(childPage);
  await sendCompassMessage(childPage, URGENT_TEXT);
  await expect(page.getByTestId('alert-banner')).toBeVisible();
  await captureScreen(page, 'wellbeing/alert-banner');
  await getButton(page, new RegExp(URGENT_TEXT)).click();
  await expect(getText(page, 'What to do')).toBeVisible();
  await expect(page.getByTestId('alert-banner')).toBeHidden();
  await captureScreen(page, 'wellbeing/alert-life-threatening');
});

test('a lapsed parent reads a talk request, then goes offline', async ({
  family,
  openParentDevice,
}) => {
  const [child] = family.children;
  const { parents } = await child.api.get('/session');
  await child.api.post('/talk-requests', { id: randomUUID(), recipientId: parents[0].id });
  await lapseFamily(family);
  const page = await openParentDevice(family);
  await openTab(page, 'Wellbeing');
  await expect(getText(page, 'Only you were told')).toBeVisible();
  await captureScreen(page, 'wellbeing/overview-lapsed');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Mark handled')).toBeDisabled();
  await captureScreen(page, 'wellbeing/overview-offline');
  await getButton(page, 'How to help').last().click();
  await expect(getText(page, 'What to do')).toBeVisible();
  await captureScreen(page, 'wellbeing/alert-offline');
});
