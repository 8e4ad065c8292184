import type {
  AssignSlotRequest,
  SaveTicketChildRequest,
  SaveWorkshopRequest,
  Ticket,
  Workshop,
} from '@domain/workshops';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteChild } from '@/features/children/children';
import { BackendError } from '@/services/backend/BackendError';
import { settingsCollection } from '@/services/store/settings';
import { buildChild, CHILD_ID, DAY_MS, USER_ID } from '../support/builders';
import { renderApp, type TestApp } from '../support/renderApp';
import { buildTicket, buildWorkshop } from '../support/workshopBuilders';

const CHILD = { name: 'Mila', ageMonths: 38, swimLevel: 'floats' } as const;
const SLOT = { groupName: 'Otters', startTime: '10:30' };

function renderWithTickets(
  tickets: Partial<Ticket>[],
  workshop: Workshop | null = buildWorkshop(),
): Promise<TestApp> {
  return renderApp({
    profile: { role: 'staff' },
    children: [buildChild({ birthDate: '2098-08-01' })],
    prepare({ server }) {
      if (workshop) server.set(`workshops/${workshop.id}`, workshop);
      tickets.forEach((ticket, index) =>
        server.set(`tickets/ticket-${index + 1}`, buildTicket({ userId: USER_ID, ...ticket })),
      );
    },
  });
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('a ticket', () => {
  async function openTicket(ticket: Partial<Ticket>, workshop?: Workshop | null): Promise<TestApp> {
    const app = await renderWithTickets([ticket], workshop);
    await app.navigate('Workshops');
    return app;
  }

  test('is hidden once refunded', async () => {
    await openTicket({ status: 'refunded' });

    expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
  });

  test('is shown before its workshop exists', async () => {
    await openTicket({}, null);

    expect(await screen.findByText('Your ticket is booked')).toBeOnTheScreen();
  });

  test('shows the start in the time zone of the workshop', async () => {
    await openTicket({}, buildWorkshop({ timeZone: 'Pacific/Pago_Pago' }));

    expect(await screen.findByText(/Sat 14 Mar 2099, 10:00.*Pago Pago time/s)).toBeOnTheScreen();
  });

  test('cannot be edited within 48 hours of the start', async () => {
    await openTicket({ child: CHILD }, buildWorkshop({ startsAt: Date.now() + DAY_MS }));

    await screen.findByText(/Details are locked/);
    expect(screen.queryByRole('button', { name: /details/ })).toBeNull();
  });

  test('saves the prefilled name and the age in months on the day', async () => {
    const { server } = await openTicket({});
    server.functions.saveTicketChild = ({ child }: SaveTicketChildRequest) => buildTicket({ child });
    await pressButton('Add your child’s details');

    fireEvent.press(screen.getByRole('radio', { name: /New to water/ }));
    await pressButton('Save details');

    expect(await screen.findByText('7 months · New to water')).toBeOnTheScreen();
  });

  test('keeps no draft after a save', async () => {
    const app = await openTicket({ child: CHILD });
    app.server.functions.saveTicketChild = ({ child }: SaveTicketChildRequest) => buildTicket({ child });
    await pressButton('Edit Mila’s details');
    fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Teun');
    await pressButton('Save details');

    await pressButton('Edit Teun’s details');

    expect(screen.queryByRole('button', { name: 'Discard changes' })).toBeNull();
  });

  test('keeps no draft of an unchanged form', async () => {
    await openTicket({ child: CHILD });
    await pressButton('Edit Mila’s details');
    fireEvent(screen.getByLabelText('Child’s name'), 'blur');
    await pressButton('Back');

    await pressButton('Edit Mila’s details');

    expect(screen.queryByRole('button', { name: 'Discard changes' })).toBeNull();
  });

  test('keeps no draft about a deleted child', async () => {
    const app = await openTicket({});
    await pressButton('Add your child’s details');
    fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Mila de Wit');

    deleteChild(app.session, CHILD_ID);

    expect(app.session.store.get(settingsCollection, 'ticketDraft/ticket-1')).toBeNull();
  });

  test('requires a swim level', async () => {
    await openTicket({});
    await pressButton('Add your child’s details');

    await pressButton('Save details');

    expect(await screen.findByText('Choose the level that fits best.')).toBeOnTheScreen();
  });

  test('keeps details that failed to save after a restart', async () => {
    const app = await openTicket({ child: CHILD });
    await pressButton('Edit Mila’s details');
    fireEvent.changeText(screen.getByLabelText('Child’s name'), 'Mila de Wit');
    await app.setOnline(false);
    await pressButton('Save details');
    await screen.findByText(/We can’t reach Paddlekin/);

    await app.relaunch();
    await app.navigate('TicketDetails', { ticketId: 'ticket-1' });

    expect(screen.getByLabelText('Child’s name')).toHaveDisplayValue('Mila de Wit');
  });
});

describe('slot assignment', () => {
  async function openSlotSheet(): Promise<jest.Mock<void, [AssignSlotRequest]>> {
    const app = await renderWithTickets([{ child: CHILD, slot: SLOT }, {}, {}]);
    const assignSlot = jest.fn();
    app.server.functions.assignWorkshopSlot = assignSlot;
    await app.navigate('WorkshopSlots', { workshopId: 'spring-splash' });
    await pressButton('Select unassigned');
    await pressButton('Assign 2 tickets');
    return assignSlot;
  }

  test('adds the unassigned tickets to an existing group', async () => {
    const assignSlot = await openSlotSheet();

    await pressButton('10:30 · Otters');
    await pressButton('Save slot');

    await screen.findByText('3 of 3 assigned');
    expect(assignSlot.mock.calls[0][0]).toMatchObject({ ticketIds: ['ticket-2', 'ticket-3'], slot: SLOT });
  });

  test('rejects a time before the start', async () => {
    await openSlotSheet();
    await pressButton('Slot time, 10:00');
    fireEvent.changeText(screen.getByTestId('date-picker'), '2001-01-01T09:00');

    await pressButton('Save slot');

    expect(await screen.findByText('That’s before the workshop starts.')).toBeOnTheScreen();
  });
});

describe('the workshop editor', () => {
  test('saves a changed venue', async () => {
    const app = await renderWithTickets([]);
    const saveWorkshop = jest.fn(({ workshop }: SaveWorkshopRequest) => buildWorkshop(workshop));
    app.server.functions.saveWorkshop = saveWorkshop;
    await app.navigate('WorkshopEditor', { workshopId: 'spring-splash' });

    fireEvent.changeText(screen.getByLabelText('Venue'), 'Harbour baths');
    await pressButton('Save workshop');

    await waitFor(() => expect(app.getRouteName()).not.toBe('WorkshopEditor'));
    expect(saveWorkshop.mock.calls[0][0]).toMatchObject({
      isNew: false,
      workshop: { venue: 'Harbour baths' },
    });
  });

  test('shows a code that is in use at its field', async () => {
    const app = await renderWithTickets([]);
    app.server.functions.saveWorkshop = () => {
      throw new BackendError('already-exists', 'The workshop id is in use', 'codeTaken');
    };
    await app.navigate('WorkshopEditor');
    for (const label of ['Title', 'Venue', 'Website code'])
      fireEvent.changeText(screen.getByLabelText(label), 'splash');
    await pressButton(/^Date/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2099-03-14T10:00');

    await pressButton('Save workshop');

    expect(await screen.findByText('Another workshop has this code.')).toBeOnTheScreen();
  });
});
