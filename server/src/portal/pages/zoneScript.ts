/**
 * The pages' only script. It reveals the link before it if the browser's offset differs from the one shown, at
 * any of the link's `[instant, minutes east of UTC]` pairs.
 */
export const ZONE_SCRIPT = `{
const link=document.currentScript.previousElementSibling,zone=Intl.DateTimeFormat().resolvedOptions().timeZone,url=new URL(link.href);
if(zone&&zone!==link.dataset.zone&&JSON.parse(link.dataset.offsets).some(([at,offset])=>new Date(at).getTimezoneOffset()!==-offset)){
url.searchParams.set('timeZone',zone);link.href=url;link.append(' ('+zone.split('/').pop().replace(/_/g,' ')+')');link.hidden=false}
}`;
