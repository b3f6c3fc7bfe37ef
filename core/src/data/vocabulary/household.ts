/** Things in a home, each grouped with its other names and with things that are cleaned alike. */
import { groups, list } from './lists'

/** These are a chore with no other word beside them. */
export const CHORES = groups(`
  vacuum, hoover, vac, vacum, vaccum, vaccuum, vacume, dyson, vacuum cleaner, shop vac; mop;
  sweep, swept, swiffer; dust; iron; mow; rake; weed; shovel; shred; fold, refold; unpack; repot;
  prune, deadhead; unclog, unblock, plunge, clogged, blocked, clog, fix clogged, fix blocked;
  the dump, the tip, to dump, to tip, go to dump, go to tip, dump run, tip run, landfill,
  transfer station; weed whack, weed wack, weed eat, weed whip, whipper snip, strim; snowblow;
  donate, donation, goodwill, charity shop, thrift store, op shop, salvation army, give away,
  at goodwill, for goodwill, for donation, for charity, to charity;
  pressure wash, power wash, jet wash, pressure clean, power spray, water blast; hand wash;
  laundry, washing, the wash, start wash, laundromat, launderette, laundrette, go to laundromat;
  dishes, washing up, wash up;
  housework, house chores, chores, housekeeping, housecleaning, cleaning day;
  recycling, recycle, recyclables; mold, mould, moldy, mouldy, mildew; cobwebs, spider webs;
  spill, spilt
`)

/** Whatever follows one of these is taken to be in a home, unless it is known to be elsewhere. */
export const PLAIN_CHORES = list(`
  vacuum, mop, sweep, dust, mow, rake, weed, shovel, repot, prune, pressure wash, weed whack
`)

export const PLACES = groups(`
  kitchen, kitchenette; bedroom, bdrm, dorm; dining room; nursery; playroom, toy room, game room;
  stairs, staircase, stairway, stairwell;
  bathroom, restroom, washroom, en suite, powder room, half bath, master bath, guest bath,
  cloakroom, hall bath, main bath, kids bath, upstairs bath, downstairs bath, basement bath,
  shower room;
  living room, lounge, lounge room, family room, sitting room, front room, den, great room, tv room,
  rec room; entry, entryway, entrance, hall, hallway, foyer, mudroom, corridor, vestibule;
  office, study, studio; laundry room, utility room, laundry area; garage, carport;
  basement, cellar, crawl space; attic, loft; shed, barn, greenhouse;
  closet, wardrobe, armoire, walk in; pantry, larder;
  yard, garden, gardening, backyard, allotment, courtyard;
  patio, porch, deck, decking, balcony, terrace, veranda, lanai, stoop, gazebo;
  car, truck, van, minivan, suv, jeep, vehicle, camper, rv, caravan, honda, toyota, subaru, prius,
  tesla
`)

/** What a title is about only when it names nothing narrower. */
export const BROAD_THINGS = groups(`
  home, house, apartment, apt, flat, condo, place, household, cabin, cottage, upstairs, downstairs,
  townhouse, duplex, everything; room, rm, sunroom, conservatory;
  stuff, things, items, belongings, crap, shit, gear;
  supplies, equipment; outdoor, outside
`)

export const THINGS = groups(`
  dish, plates, crockery, dishware, china; cups, mugs, glassware, wine glasses;
  cutlery, silverware, utensils, flatware, knives, forks, spoons;
  pans, pots, saucepans, skillet, wok, cast iron, cookware, bakeware, baking sheets, baking trays,
  cookie sheets; baking supplies; canned goods, canned food, tins; chopping board, cutting board;
  tupperware, containers; spices, seasonings; groceries, shopping, food shop;
  counter, countertop, worktop, work surface, benchtop, granite, breakfast bar, bench, sides;
  stove, stovetop, hob, cooktop, cooker, range, burners, drip pans; backsplash, splashback;
  fridge, refrigerator, frig, frige, icebox, crisper; freezer, deep freeze;
  cabinet, cupboard, sideboard, buffet, credenza;
  range hood, cooker hood, oven hood, vent hood, stove hood, hood, extractor;
  coffee maker, coffee machine, coffee pot, espresso machine, keurig, nespresso, french press,
  cafetiere, coffee station, coffee bar;
  appliances, toaster, toaster oven, air fryer, fryer, blender, slow cooker, crock pot, instant pot,
  rice cooker, mixer, kitchenaid, vitamix, nutribullet, bread maker, juicer, food processor,
  waffle iron; garbage disposal, disposal, garburator; drying rack, dish rack, drainer;
  washing machine, washer; dryer, drier, tumble dryer; water bottle, thermos, flask, travel mug;
  water filter, brita;
  smoke alarm, smoke detector, fire alarm, co detector, carbon monoxide detector;
  bed, crib, cot, bunk bed; mattress, mattress pad, mattress cover, mattress protector;
  bath mat, bath rug; stroller, pram, pushchair, buggy; picture frames, photo frames;
  keepsakes, knick knacks, nick nacks, trinkets, figurines, collectibles;
  bird feeder, hummingbird feeder; bird bath; odds and ends;
  guinea pig, hamster, gerbil, ferret, chinchilla; lunch box, lunch bag, cooler;
  toilet, loo, lavatory, commode, wc, bog, potty, bidet; tub, bath, bathtub; sink, basin, washbasin;
  faucet, taps; drain, plughole; medicine, medication, meds, pills;
  makeup, cosmetics, skincare, nail polish; towels, washcloths, flannels, rags, dishcloths;
  sheets, bedding, bed sheets, bed linen, bedclothes, pillowcases;
  duvet, comforter, coverlet, quilt, doona, bedspread; blankets, throws;
  nightstand, bedside table, night table, bedside; dresser, chest of drawers, bureau;
  jewelry, jewellery;
  clothes, clothing, cloths, shirts, t shirts, pants, trousers, jeans, shorts, dresses, skirts,
  blouses, uniforms, outfits, underwear, pajamas, pyjamas, leggings, hoodies, scrubs, suits;
  sweaters, jumpers, cardigans, woolens, woollens; whites, darks, colors, colours, coloreds;
  hamper, laundry basket, washing basket; coats, jackets, hats, scarves;
  shoes, boots, sneakers, trainers, sandals, wellies, cleats, slippers;
  purse, handbag, backpack, rucksack, tote, briefcase; suitcase, luggage;
  sofa, couch, settee, loveseat, sectional, futon, recliner, armchair, ottoman, upholstery;
  tv, television, telly; bookshelf, bookshelves, bookcase; shelf, shelves, shelving, ledge, cubbies;
  mantel, mantle, mantelpiece; fireplace, hearth, fire pit;
  hobby, crafts, craft supplies, art supplies, yarn, fabric, sewing, beads, scrapbooking,
  board games, puzzles, paint brushes; cables, cords, wires, chargers; keyboard;
  doorknobs, door handles, handles, knobs; sills, window sills;
  baseboards, skirting, skirting boards, molding, moulding, woodwork; curtains, drapes;
  blinds, shades, shutters;
  lights, lamps, light fixtures, light fittings, fixtures, chandelier, lampshades;
  vents, air vents, registers, ducts, radiators, heaters;
  air conditioner, ac, aircon, hvac, furnace, air purifier; light bulb, bulb;
  floor, flooring, floorboards, hardwood, laminate, lino, linoleum; carpet, rug, area rug, runner;
  doormat, welcome mat; trash, garbage, rubbish, refuse, trashes;
  trash can, bin, garbage can, dustbin, wastebasket, trash bin, rubbish bin, garbage bin,
  wheelie bin, diaper pail, nappy bin, diaper genie; curb, kerb, street, road, alley;
  pile, heap, mountain;
  paper, paperwork, documents, statements, tax papers, tax documents, tax paperwork;
  mail, post, letters; filing, file; magazines, newspapers, catalogs, catalogues;
  litter, litter box, litter tray, cat box, kitty box, cat tray, cat pan, litter robot;
  poop, poo, turds, poop patrol, droppings; pee, urine, wee; vomit, puke, barf;
  fish tank, aquarium, fish bowl, terrarium, vivarium; rabbit, bunny; cage, hutch, coop, enclosure;
  crate, kennel, cat tree; toys, lego, dolls, stuffed animals, teddies, toy box;
  plants, houseplants, flowers, orchids, succulents, cactus, ferns, monstera, bonsai, seedlings,
  aloe, pothos, herbs, basil, geraniums, hanging baskets; lawn, grass;
  hedges, bushes, shrubs, shrubbery, roses, ivy, vines, brambles, hydrangeas, azaleas, lilacs,
  boxwoods, wisteria, lavender, holly; leaves, leaf;
  flower beds, garden beds, raised beds, planters; driveway, sidewalk, walkway, pavement, pathway;
  gutters, guttering, eavestroughs, downspouts; grill, bbq, barbecue, barbeque, smoker, griddle;
  pool, hot tub, jacuzzi, pond; bike, bicycle, motorcycle, motorbike, scooter;
  decorations, decor, decs, ornaments, christmas tree, xmas tree, wreath; windows, skylights;
  trees, fruit trees; glass; switches, light switches; books; siding;
  cleaning supplies, cleaning products, cleaning cupboard, cleaning closet; high chair;
  electronics, gadgets, e waste; workbench; trunk, glove box, glove compartment
`)

/** These point to a task only beside another of its words: "dog hair", but not "wash hair". */
export const DETAILS = groups(`
  pet, dog, cat, puppy, kitten, kitty, doggy, pup;
  kid, children, child, baby, toddler, son, daughter, boys, girls, teen;
  guest, visitors, company, in laws; christmas, xmas, halloween, easter, thanksgiving;
  mouse, mice, rat, rodent; trip, holiday, vacation, travel;
  dinner, supper, lunch, breakfast, cooking; illness, sick, flu, covid; moving; hair; party; work;
  workday; going out; drink; chain; accident; tomatoes, veggies, vegetables; school; keys; notes;
  day; night; head; water; milk; inspection; management; cycle; chart; center; stand; unit; kit;
  board; case; path; steps; tracks; zone; spot; parts; soap; sponge; batteries
`)

/** Named with no verb, these are on a shopping list. */
export const BOUGHT = list(`
  bleach, windex, wax, steam, polish, swiffer, light bulb, groceries, stuff, supplies,
  cleaning supplies, soap, sponge, batteries, hangers, medicine, makeup, food, snacks, mulch, soil,
  caulk, pens
`)

/** These are as much at home on a screen or in an office, so an unfamiliar word beside them counts. */
export const TWO_SENSES = list(`
  table, window, sheets, paper, filing, branches, box, books, tools, mail, trash, junk, storage,
  containers, filter, screen, pool, stuff, mess, clutter, donate, prune, unclog, home, notebooks,
  wall, borders, vacuum, sweep, housework
`)
