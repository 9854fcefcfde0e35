import { screen } from '@testing-library/react-native';
import { getButton, press, renderClubHome, runAndRender } from '../support/renderApp';
import { TestClub } from '../support/TestClub';
import { DAY, START_TIME } from '../support/TestDevice';

/** A row passes a new `onPress` on each render, so an identical handler proves that it did not render. */
function getPressHandler(name: string | RegExp) {
  let element = getButton(name);
  while (!element.props.onPress) element = element.parent;
  return element.props.onPress;
}

describe('an edit', () => {
  it('renders only its own meeting again after an RSVP', async () => {
    const club = await TestClub.create();
    const meetingId = await club.scheduleMeeting({ startsAt: START_TIME + DAY, location: 'Cafe' });
    await club.scheduleMeeting({ startsAt: START_TIME + 2 * DAY, location: 'Park' });
    await renderClubHome(club, club.owner, 'Meetings');
    const [cafeHandler, parkHandler] = [getPressHandler('Cafe'), getPressHandler('Park')];

    await runAndRender(() => club.owner.actions.answerMeeting(club.id, meetingId, 'going'));

    expect(getPressHandler('Cafe')).not.toBe(cafeHandler);
    expect(getPressHandler('Park')).toBe(parkHandler);
  });

  it('renders only its own History row again after a rating', async () => {
    const club = await TestClub.create();
    const bookIds = [];
    for (const title of ['Emma', 'Circe']) {
      bookIds.push(await club.chooseBook(title));
      await club.owner.actions.finishBook(club.id, bookIds.at(-1));
    }
    await renderClubHome(club, club.owner, 'History');
    const [emmaHandler, circeHandler] = [getPressHandler('Emma'), getPressHandler('Circe')];

    await runAndRender(() => club.owner.actions.rateBook(club.id, bookIds[0], 5));

    expect(getPressHandler('Emma')).not.toBe(emmaHandler);
    expect(getPressHandler('Circe')).toBe(circeHandler);
  });

  it('renders no proposal again after a rating', async () => {
    const club = await TestClub.create();
    const bookId = await club.chooseBook('Piranesi');
    await club.proposeBook('Dune');
    await renderClubHome(club);
    await press('Proposals');
    const handler = getPressHandler('Dune');

    await runAndRender(() => club.owner.actions.rateBook(club.id, bookId, 5));

    expect(screen.getByText('Dune')).toBeOnTheScreen();
    expect(getPressHandler('Dune')).toBe(handler);
  });
});
