import { dateAt, isoOf, wordMoment, wordPrice, wordTime, wordZone, zoneName } from '@wellness/core';
import type { VNode } from 'preact';
import type { Refusal } from '../../base/refusal';
import type { OnlineService } from '../onlineServices';
import { asScheduled, hasRoom, loadTimetable, minutesOf, type ListedClass } from '../timetable';
import { DetailsLayout, isLostTime } from './DetailsLayout';
import { homePage } from './homePage';
import { Fact, HiddenFields } from './Page';
import { withQuery, type Fields } from './pageRequests';
import { PlaceLines } from './practiceParts';
import type { Site } from './site';
import { partOf, Timetable, wordNoRoom } from './Timetable';
import { faultOfTicks } from './timetablePage';
import { When } from './When';

/** A refusal names days of the practice, which the visitor may call otherwise, and which may have two classes. */
function wordLoss(site: Site, asked: number[], timetable: ListedClass[], refusal: Refusal): string {
  const { clock, say } = site;
  const lost = asked.flatMap((start) => {
    const listed = timetable.find((each) => each.start === start);
    const isNamed = refusal.details.dates?.includes(dateAt(start, site.practitioner.timeZone));
    if (!isNamed || (listed && hasRoom(listed))) return [];
    return say(listed ? 'classes.dateFull' : 'classes.dateGone', {
      moment: wordMoment(start, clock, 'shortDay'),
    });
  });
  return say('classes.nothingBooked', { reason: lost.join(' ') || say('classes.changed') });
}

function Dates({ site, starts, chosen }: { site: Site; starts: number[]; chosen: ListedClass[] }): VNode {
  const { clock, practitioner } = site;
  const [first = 0] = starts;
  if (starts.length === 1) return <When start={first} clock={clock} practiceZone={practitioner.timeZone} />;
  const differInLength = new Set(chosen.map(minutesOf)).size > 1;
  return (
    <>
      {starts.map((start) => {
        const listed = chosen.find((each) => each.start === start);
        return (
          <p key={start} className="strong">
            {wordMoment(start, clock, 'shortDay')}
            {listed && differInLength && ` – ${wordTime(listed.end, clock)}`}
            {listed?.isElsewhere && listed.place && <small> · {listed.place.name}</small>}
          </p>
        );
      })}
      <p className="hint">{wordZone(clock)}</p>
    </>
  );
}

function wordApproval({ practitioner, clock, say }: Site, classes: ListedClass[]): string | undefined {
  const requests = classes.filter(({ isRequest }) => isRequest);
  if (requests.length === 0) return undefined;
  const practice = practitioner.displayName;
  if (requests.length === classes.length) return say('classes.toConfirm', { practice });
  const dates = requests.map((each) => wordMoment(each.start, clock, 'shortDay')).join('; ');
  return say('classes.someToConfirm', { practice, dates });
}

/**
 * As for a visit, room is not checked until the form is sent. If a class has none by then, the form shows the
 * timetable with the other dates still ticked.
 */
export async function classDetailsPage(
  site: Site,
  service: OnlineService,
  typed: Fields,
  asked: number[],
  refusal?: Refusal,
): Promise<VNode> {
  const { practitioner, clock, say } = site;
  const timetable = await loadTimetable(site, service);
  const fault =
    refusal && isLostTime(refusal) ? wordLoss(site, asked, timetable, refusal) : faultOfTicks(say, asked);
  if (fault && !timetable.some(hasRoom)) return homePage(site, `${fault} ${wordNoRoom(say, timetable)}`);

  const date = asked[0] === undefined ? undefined : dateAt(asked[0], clock.timeZone);
  const starts = fault ? [] : asked;
  const near =
    timetable.find((each) => hasRoom(each) && each.start >= (asked[0] ?? 0)) ?? timetable.find(hasRoom);
  const { listed } = partOf(timetable, clock, near && dateAt(near.start, clock.timeZone), asked);
  // What the form can book: the dates chosen, or any that it lets the visitor tick.
  const classes = fault ? listed.filter(hasRoom) : timetable.filter(({ start }) => asked.includes(start));
  const places = classes.map(({ place }) => place);
  const distinct = [...new Map(places.map((place) => [JSON.stringify(place), place])).values()];
  const shownPlaces = distinct.filter((place) => place !== null);
  const approval = wordApproval(site, classes);
  const isRequest = classes.length > 0 && classes.every((each) => each.isRequest);
  const several = starts.length > 1;
  return (
    <DetailsLayout
      {...{ site, typed, refusal, starts }}
      service={asScheduled(service, classes)}
      alert={fault ?? refusal?.message}
      back={{
        href: withQuery(`${site.path}/${service.id}`, {
          date,
          timeZone: clock.chosenZone,
          startsAt: asked.map(isoOf),
        }),
        label: say('classes.timetable'),
      }}
      facts={
        <>
          {starts.length > 0 && (
            <Fact label={say('visit.when')}>
              <Dates site={site} starts={starts} chosen={classes} />
            </Fact>
          )}
          {shownPlaces.length > 0 && (
            <Fact label={say('visit.where')}>
              {shownPlaces.map((place, index) => (
                <PlaceLines say={say} key={index} place={{ ...place, directions: null }} />
              ))}
            </Fact>
          )}
          {several && service.priceMinor > 0 && (
            <Fact label={say('classes.total')}>
              <p>{wordPrice(service.priceMinor * starts.length, practitioner.currency, clock.locale)}</p>
            </Fact>
          )}
        </>
      }
      submitLabel={
        several
          ? say(isRequest ? 'classes.requestDates' : 'classes.bookDates', { count: starts.length })
          : say(isRequest ? 'details.request' : 'details.book')
      }
      terms={
        <>
          {approval && <p>{approval}</p>}
          {/* Said to everyone, since a word only for those who have a place would tell a stranger who attends. */}
          <p className="hint">{say('classes.againTakesAnother')}</p>
        </>
      }
    >
      <HiddenFields fields={{ startsAt: starts.map(isoOf) }} />
      {fault && (
        <>
          <p className="hint">
            {say('classes.checkDates')} {say('zone.shown', { zone: zoneName(clock.timeZone) })}
          </p>
          <Timetable listed={listed} clock={clock} ticked={asked} />
        </>
      )}
    </DetailsLayout>
  );
}
