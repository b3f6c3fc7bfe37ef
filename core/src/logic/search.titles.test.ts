/** Model-written and model-labelled titles that search was developed on. They are no benchmark. */
import { describe, expect, it } from 'vitest'
import { searchLibrary } from './search'

/** Before each colon is a pattern for the ids of the tasks that fit. */
const CHORES = `
do-the-dishes: dishes; Do dishes!!; washing up; do the washing up; finish the dishes tonight; wash dinner dishes; dishs; get the dishes done; hand wash dishes; sink full of dishes; wash up
load-the-dishwasher: load dishwasher; start the dish washer; run dishwasher before bed; put dishes in dishwasher
empty-the-dishwasher: unload the dishwasher; put dishes away; empty dishwaser; put away clean dishes
counters: wipe down counters; clean kitchen counter tops; clear off kitchen island; wipe the sides
reset-the-kitchen: clean kitchen; Kitchen; clean up kitchen; kitchen deep clean; clean kitchn; pick up kitchen; clean kitchen before Priya gets here; kitchen cleanup
fridge: clean fridge; clean out refridgerator; fridge clean out; throw away expired food in fridge; clean top of fridge; clean the frig; clean fridge coils; empty fridge
stove: clean stove top; scrub the hob; clean stove grates
oven: clean oven; self clean oven; oven cleaning; clean oven with baking soda
pantry: organise pantry; clean out the pantry; reorganize pantry shelves
freezer: defrost freezer; organize chest freezer
cabinet: organize cabinets; clean out kitchen cupboards; wipe cabinet fronts
microwave: clean microwave; clean inside of microwave; mircowave
coffee-maker: descale keurig; clean coffee maker; run vinegar through coffee pot
appliances: clean air fryer; wash crockpot; wipe down appliances
freshen-the-bathroom: clean bathroom; clean bathrooms; clean upstairs bathroom; scrub bathroom; clean master bath; bathroom cleaning; clean kids bathroom; clean the bath room; clean bathrom; clean guest bathroom; clean bathroom - Jake
toilet: clean toilets; scrub the loo; bleach toilet; clean toliet; clean downstairs toilet
the-shower: clean shower; scrub the shower walls; descale showerhead; clean shower glass
tub: scrub bath tub; clean tub and shower; clean bathtub
drain: unclog bathroom sink; snake the drain; get hair out of shower drain; unblock shower
mirrors: clean mirrors; windex mirrors; wipe down bathroom mirror
mold: get mould off bathroom ceiling; bleach mold in shower; kill mildew
towels|mats: wash towels; change hand towels; wash bath mats
bedroom|this-room: clean room; clean my room; tidy bedroom; clean Emma's room; clean up room; clean master bedroom; organize my room; room cleaning; clean Noahs room; claen room
make-the-bed: make bed; make the beds; make guest bed
sheets: change sheets; wash bedsheets; change bedding; put clean sheets on bed; strip beds; wash pillow cases; change linens
closet: clean out closet; organize my closet; sort out wardrobe; go through closet; closet purge; clean bedroom closet
dresser: clean off dresser; organize dresser drawers; sort sock drawer
living-room: clean living room; tidy livingroom; pick up living room; straighten up family room; clean lounge
sofa: clean couch; vacuum sofa; wash couch cushions; steam clean couch; clean under couch
bookshelf: organize bookshelf; sort books; dust book shelves
desk: clean desk; clear off my desk; organize desk area; clean computer desk; tidy work desk
office: clean office; organize home office; declutter office
windows: wash windows; clean windows inside and out; wipe window sills; clean kitchen window; window cleaning
blinds: dust blinds; clean mini blinds
fans: clean ceiling fans; dust light fixtures; clean bedroom fan
baseboards: clean baseboards; wipe skirting boards; wash base boards
vents|air-filter: change furnace filter; replace air filters; clean A/C filter; change hvac filter; clean air vents
dust-the-room: dust; dusting; dust living room; dust and polish; dust upstairs
whole-home: clean house; clean the apartment; housework; chores; spring clean; deep clean house; tidy up the flat; house cleaning; cleaning; clean upstairs; pick up house
take-out-the-trash|curb: take out trash; trash; garbage out; take bins out; empty trash; put out the rubbish; bin day; trash to curb; empty all the garbage cans; take out kitchen trash; bring bins in; take out trash and recycling
recycling: recycling; take out recycling; put recycling out; take cans to recycling
break-down: break down boxes; break down amazon boxes; flatten cardboard boxes
wash-a-load: laundry; do laundry; landry; wash clothes; 2 loads of laundry; start a load of wash; wash work clothes; kids laundry; put washing on; laundry day; wash darks; finish laundry; wash gym clothes; Sam's laundry; wash jeans
dry-the-laundry: switch laundry; hang washing out; put clothes in dryer; move laundry to dryer; bring washing in
fold: fold laundry; fold clothes; fold and put away laundry; wash and fold towels; folding
put-away-laundry: put away laundry; put clothes away; put away clean clothes
iron: ironing; iron shirts; iron work uniform
blankets: wash blankets; wash comforter; wash pillows
vacuum-the-floor: vacuum; hoover; vaccum house; vacuum upstairs; hoovering; vacuum office; vacuum rugs; run the vacuum; hoover lounge; dust and vacuum; vacuum bedrooms
sweep: sweep; sweep floors; sweep kitchen floor; sweep and mop; sweep porch; sweep hallway
mop: mop; mop kitchen; mop floors; clean floors; wash kitchen floor; mop bathroom; scrub tile floor
rug: shampoo carpets; clean rug; carpet cleaning; steam carpets
stain: get stain out of carpet; get wine out of shirt stain; remove stains from couch
stairs: vacuum stairs; sweep the stairs
washing-machine: clean washing machine; clean washer filter
lint: clean dryer vent; empty lint trap
pile: declutter; declutter house; sort doom pile; get rid of stuff
donation|thin-out-your: take stuff to goodwill; donate old clothes; drop off donations; go through clothes; bag up clothes for charity
junk: clean junk drawer; organize drawers
unpack: unpack; unpack suitcase; unpack boxes; unpack from Denver
mail: sort mail; go through the mail; open mail; deal with post
paper: file paperwork; organize papers; sort through paperwork; shred old documents; filing; file receipts
litter: clean litter box; cat litter; scoop litter; change kitty litter; clean cat box; empty litter tray
pet|dog: wash dog bed; pick up dog poop; clean up cat puke; wash the dog's bowls; poop scoop yard
tank|cage: clean fish tank; clean hamster cage; clean out guinea pigs; aquarium water change; clean bunny cage
toys|kids|playroom: pick up toys; organize playroom; clean kids rooms; sort toys
water-the: water plants; water the garden; water flowers; water indoor plants; watering
garage|basement|attic|shed: clean garage; organize the garage; clean out basement; sort loft; tidy shed; sort screws in garage
decorations: take down xmas tree; put away christmas decorations; pack up halloween stuff
car: clean car; wash car; vacuum out car; clean out my truck; car wash; detail car; clean inside of car
lawn|leaves|weeds|hedges|yard: mow lawn; cut grass; mow; rake leaves; pull weeds; weed front garden; trim hedges; yardwork; prune apple tree; clean up back yard
snow|gutters|patio|pressure|grill|pool: shovel snow; clean gutters; clean off deck; pressure wash patio; clean bbq; clean pool; powerwash fence
dump: dump run; take old stuff to the dump; tip run
feed|brush|alarms|set-the: feed dogs; brush the cat; fertilize lawn; test smoke detectors; set table
`

const LOOKALIKES = `
clean up my CV; clear inbox; dentist cleaning; buy a vacuum; wash hair; call plumber about sink; sweep the codebase; teeth cleaning; pick up dry cleaning; drop off dry cleaning
clean up email; clean up desktop; organize photos; clean up hard drive; sort out car insurance; organize birthday party; clear cache; clean data; tidy up slides; polish resume
wash face; brush teeth; take a shower; take a bath; baby shower; buy dish soap; order laundry detergent; get trash bags; laundry detergent; paper towels; toilet paper; dishwasher tablets
fix dishwasher; paint bedroom; install shelves; sell couch; return vacuum; measure windows; kitchen remodel; dishwasher repair; new mattress; replace toilet seat; hang pictures; assemble desk
book table; book carpet cleaner; pay cleaner; pay trash bill; schedule gutter cleaning; hire a maid; find a cleaning lady; car service; change oil; change password; oil change; rotate tires
clean up code; clean up git branches; clear browser history; empty spam folder; clean up database tables; clean up tables in the database; organize bookmarks; organize class notes; sort out taxes
file taxes; file insurance claim; iron out the details; iron supplements; clear my head; sort my life out; clean eating; clean and jerk; clear debt; clear the air with Dan; drink water
pick up kids; pick up groceries; pick up prescription; pick up car; make dinner; make appointment; take out cash; take out a loan; take dog to vet; walk the dog; feed the baby; pack lunch
organize office party; organize meeting; sort out flights; tidy up essay; clean up contacts; clear phone storage; clean up Dropbox; scrub mailing list; dust off Spanish; trim beard; cut hair
mail letter; post parcel; plant tomatoes; read books; write paper; finish paper; print documents; garage sale; book club; pool party; window shopping; bed time; go to bed; home depot
clean up Jira board; clear backlog; vacuum postgres; clean up user table; organize spotify playlists; wipe old laptop; clean up branches; clear schedule; straighten hair; polish nails; wash hands
shower gel; oven mitts; coffee filters; cat food; get cat litter; vacuum bags; mop heads; floor plan; house hunting; open house; move couch; make coffee; load test; run errands
curtains for the den; light bulbs; couch to 5k; fill out paperwork; organize planner; clean up quickbooks; cleaning spray; dust mask; clean up laptop files
`

const entriesOf = (text: string) => text.trim().split(/; |\n/)

describe('searchLibrary on to-do titles', () => {
  it('has a fitting task in the top three for at least 95% of chores', () => {
    const cases = CHORES.trim()
      .split('\n')
      .flatMap((line) => {
        const [ids = '', titles = ''] = line.split(': ')
        return entriesOf(titles).map((title) => ({ title, fitting: new RegExp(ids) }))
      })
    const unfound = cases
      .filter(
        ({ title, fitting }) =>
          !searchLibrary(title)
            .slice(0, 3)
            .some(({ id }) => fitting.test(id)),
      )
      .map(({ title }) => title)
    expect(unfound.length / cases.length, unfound.join('; ')).toBeLessThanOrEqual(0.05)
  })

  it('has nothing for at least 95% of titles that only look like chores', () => {
    const titles = entriesOf(LOOKALIKES)
    const answered = titles.filter((title) => searchLibrary(title).length > 0)
    expect(answered.length / titles.length, answered.join('; ')).toBeLessThanOrEqual(0.05)
  })
})
