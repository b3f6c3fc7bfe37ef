/** What people say that they will do. */
import { groups, list } from './lists'

/** Done with the hands, to nearly anything in a home. */
export const CLEANING_VERBS = groups(`
  clean, cln, freshen, freshen up, spruce up, deodorize, deodorise, spot clean, descale, degrease,
  decalcify;
  wipe, scrub, scour, polish, shine, buff, bleach, windex, squeegee;
  disinfect, sanitize, sanitise, sterilize, sterilise; wash, rinse, soak, launder, rewash, backwash;
  defrost, deice; wax; steam; scrape
`)

/** Said of a home, and just as often of an inbox or a life. */
export const TIDYING_VERBS = groups(`
  tidy, clean up, straighten, neaten, reset, tackle, deal with, take care of, done;
  sort, organize, organise, reorganize, reorganise, organization, organisation, arrange, rearrange,
  go through, go thru, look through, clean out, clear out, purge, thin out, cull, downsize,
  inventory, weed out, in order, konmari, pare down; clear, clean off; declutter, unclutter, dejunk;
  empty, dump, unload, unstack; away, put back;
  toss, throw, throw out, throw away, get rid, dispose, discard, chuck, ditch
`)

/** These fit only the tasks whose own phrases use them: "make the bed", but not "make a table". */
export const NARROW_VERBS = groups(`
  take, take out, bring, carry, haul, drag, roll; put, set out; set; get; make, remake, make up the;
  pick up, pick, gather, collect, round up, bag up; change, replace, swap, switch, fresh;
  load, reload, fill, stack; run, start, turn on; hang, peg, rehang; dry; move, transfer;
  remove, lift, kill; scoop; strip; flip, rotate, turn; air; shake, beat; plump, fluff; open;
  match, pair; pack; store; treat, pretreat; press; shampoo; trim, cut, clip; pull; blow; edge;
  feed, fertilize, fertilise; water; flatten, break down, crush; take down; restock, refill, top up;
  untangle; line up; skim; detail; label; test; split, share out; ready, prep, prepare; drop off;
  shrink; salt, grit; hose, hose down; put up; spray; brush, groom, comb; lay; line; spread; dig
`)

/** At the start of a title, these make it an errand, a project or desk work. */
export const OTHER_VERBS = list(`
  buy, purchase, order, shop, sell, list, post, return, exchange, rent, borrow, lend, hire, pay,
  price, find, look, look for, look at, search, research, compare, choose, pick out, decide, select,
  new, call, phone, ring, text, email, message, contact, ask, tell, talk, speak, discuss, meet,
  visit, see, invite, thank, book, reserve, schedule, reschedule, cancel, confirm, renew, register,
  apply, sign, fill out, fill in, file for, turn in, hand in, grade, mark, wrap, preheat, turn off,
  reply, respond, submit, send, ship, mail, deliver, print, scan, copy, write, draft, read, study,
  learn, watch, listen, play, practice, review, edit, update, upgrade, download, upload, create,
  design, plan, draw, add, delete, install, uninstall, reinstall, set up, configure, implement,
  debug, deploy, build, assemble, mount, put together, fix, repair, mend, service, paint, repaint,
  spray paint, sand, seal, measure, sew, knit, hem, alter, decorate, renovate, remodel, redo,
  insulate, inspect, check, charge, lock, unlock, close, park, drive, ride, walk, cook, bake, grill,
  eat, drink, wear, try on, go to, plant, leave, use
`)
