import type { VNode } from 'preact';
import type { AppointmentRow } from '../../schedule/appointments';
import { momentAt } from './recordDates';

function outcomeOf({ status, cancelledBy, lateCancellation, endsAt }: AppointmentRow, now: number): string {
  if (status === 'cancelled')
    return `Cancelled${lateCancellation ? ' late' : ''}${cancelledBy ? ` by ${cancelledBy}` : ''}`;
  if (status === 'confirmed') return endsAt > now ? 'Booked' : 'Not marked';
  return { requested: 'Requested', completed: 'Completed', no_show: 'No-show' }[status];
}

function remarksOn({ clientNote, practitionerNote, cancelReason }: AppointmentRow): string[] {
  return [
    clientNote && `Client’s note: ${clientNote}`,
    practitionerNote && `Note: ${practitionerNote}`,
    cancelReason && `Reason: ${cancelReason}`,
  ].filter((remark): remark is string => !!remark);
}

interface Props {
  visits: AppointmentRow[];
  timeZone: string;
  now: number;
}

export function VisitsTable({ visits, timeZone, now }: Props): VNode {
  return (
    <table>
      <thead>
        <tr>
          <th>When</th>
          <th className="wide">Service</th>
          <th className="date">Outcome</th>
        </tr>
      </thead>
      <tbody>
        {visits.map((visit) => (
          <tr key={visit.id}>
            <td className="date">{momentAt(visit.startsAt, timeZone)}</td>
            <td>
              {visit.serviceName}
              {remarksOn(visit).map((remark) => (
                <p key={remark} className="muted">
                  {remark}
                </p>
              ))}
            </td>
            <td className="date">{outcomeOf(visit, now)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
