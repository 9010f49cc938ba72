import { screen } from '@testing-library/react-native';

import { seedVitalSets } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { createFakeServices } from '../../fakes/fakeServices';
import { enterDigits, getButton, getRadio, pressControl, selectRadio } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';
import { listTexts } from '../../ui/listTexts';
import { finishCount } from './count/countActions';
import { doubleTapButtons, openNewSet, openStoredSet } from './vitalSetEditorActions';

const WRITE_DELAY_MS = 800;
/** Long enough for every queued write of these tests. */
const ALL_WRITES_MS = 5 * WRITE_DELAY_MS;

const listHeartRates = ({ vitalSets }) => vitalSets.map(({ hr }) => hr);

describe('while writes are slow', () => {
  it('shows no digit that the running save will not store', async () => {
    const { services, readNote } = await openNewSet();
    services.driver.setWriteDelay(WRITE_DELAY_MS);
    await enterDigits('12');
    await pressControl('Save set');

    await enterDigits('0');
    await pressControl('Save set');

    expect(getButton('HR, 12')).toBeVisible();
    await advanceTimers(ALL_WRITES_MS);
    expect(listHeartRates(await readNote())).toEqual([12]);
  });

  it('does not let the next set overwrite one that is being saved', async () => {
    const { services, readNote } = await openNewSet();
    services.driver.setWriteDelay(WRITE_DELAY_MS);
    await enterDigits('80');
    await pressControl('Save set');
    await pressControl('Close');
    expect(getButton('HR, 80')).toBeVisible();
    await advanceTimers(ALL_WRITES_MS);

    await pressControl('Add set');
    await enterDigits('130');
    await pressControl('Save set');
    await advanceTimers(ALL_WRITES_MS);

    expect(listHeartRates(await readNote())).toEqual([80, 130]);
  });
});

describe('a finished count', () => {
  it('is kept when its sheet is closed', async () => {
    await finishCount(15);
    await enterDigits('24');

    await pressControl('Close');

    expect(getButton('HR, 96')).toBeVisible();
  });

  it('is dropped by Cancel', async () => {
    await finishCount(15, 3);

    await pressControl('Cancel');

    expect(getButton('HR')).toBeVisible();
  });
});

describe('a double tap', () => {
  it('leaves an AVPU level selected', async () => {
    await openNewSet();

    await selectRadio('V');
    await advanceTimers(120);
    await selectRadio('V');

    expect(getRadio('V')).toBeChecked();
  });

  it.each(['Start over', 'Tap to count'])(
    'on "60 seconds" does not reach "%s"',
    async (secondName) => {
      await openNewSet();
      await pressControl('Count');

      await doubleTapButtons('60 seconds', secondName);

      expect(screen.getByRole('timer')).toHaveTextContent('60 seconds left');
      expect(getButton('Tap to count')).toBeVisible();
    },
  );

  it('on More signs does not return to the keypad', async () => {
    await openNewSet();

    await doubleTapButtons('More signs', 'Keypad');

    expect(getRadio('A+Ox3')).toBeVisible();
  });
});

describe('a correction', () => {
  it('replaces the value of a tapped cell', async () => {
    const { readNote } = await openStoredSet({ seedDatabase: seedVitalSets({ rr: 6 }) });

    await pressControl('RR, 6');
    await enterDigits('8');
    await pressControl('Save set');

    expect((await readNote()).vitalSets[0].rr).toBe(8);
  });

  it('replaces the value of the cell that is active when the set opens', async () => {
    await openStoredSet({ seedDatabase: seedVitalSets({ hr: 8 }) });

    await enterDigits('90');

    expect(getButton('HR, 90')).toBeVisible();
  });
});

describe('Trends', () => {
  it('puts the time of a carried-over value before both values', async () => {
    await renderNote({
      page: 'vitals',
      seedDatabase: seedVitalSets(
        { takenAt: parseLocalTime('13:00'), spo2: 97 },
        { takenAt: parseLocalTime('13:30'), spo2: 92 },
        { hr: 80 },
      ),
    });

    const summary = screen.getByLabelText('SpO₂ 92 at 13:30, down from 97');

    expect(listTexts(/./, summary)).toEqual(['SpO₂ % at 13:30', '92 ↓', 'from 97']);
  });

  it('labels an axis across New Year with whole dates', async () => {
    const newYearsEve = parseLocalTime('23:00', 1) - 24 * 3_600_000;
    await renderNote({
      page: 'vitals',
      seedDatabase: seedVitalSets({ takenAt: newYearsEve, hr: 70 }, { hr: 80 }),
    });

    const dateLabel = screen.getByText('31 Dec 2026');

    expect(dateLabel).toBeVisible();
    expect(dateLabel).not.toHaveProp('numberOfLines');
  });

  describe('after the clock is corrected', () => {
    async function saveAcrossClockCorrection() {
      const services = createFakeServices();
      services.clock.advanceMinutes(24 * 60);
      await openNewSet({ services });
      await enterDigits('70');
      await pressControl('Save set');
      services.clock.advanceMinutes(-24 * 60);
      await pressControl('Add set');
      await enterDigits('140');
      await pressControl('Save set');
    }

    it('takes the set that was saved last as the latest', async () => {
      await saveAcrossClockCorrection();

      expect(screen.getByLabelText('Heart rate 140, up from 70')).toBeVisible();
    });

    it('says that the clock changed', async () => {
      await saveAcrossClockCorrection();

      expect(screen.getByText(/clock changed during this note/)).toBeVisible();
    });
  });
});
