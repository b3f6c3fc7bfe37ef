/** Things that get cleaned, cleared or sorted without being housework. */
import { list } from './lists'

const ON_A_SCREEN = `
  email, inbox, gmail, outlook, spam, voicemail, messages, texts, contacts, calendar, notifications,
  computer, laptop, phone, clean install, pc, mac, macbook, ipad, iphone, android, kindle, desktop,
  drive, disk, usb, sd, folder, downloads, docs, pdf, bookmarks, tabs, browser, chrome, cache,
  cookies, history, memory, password, account, profile, app, cloud, icloud, dropbox, onedrive,
  google, evernote, notion, trello, jira, slack, facebook, instagram, twitter, linkedin, pinterest,
  youtube, itunes, spotify, playlist, podcast, music, photos, pictures, pics, screenshots, videos,
  movies, audio, footage, camera roll, dvr, digital, online, website, site, web, blog, page, links,
  code, codebase, repo, git, github, commit, pr, bug, script, css, html, api, ui, sql, db, database,
  data, dataset, schema, server, docker, logs, config, registry, queue, backlog, tickets, issues,
  spreadsheet, excel, pivot, column, rows, array, slides, slide deck, pitch deck, presentation,
  template, formatting, comments, tags, user, software, system, router, wifi, crm, postgres,
  algorithm, function, settings, backup, virus, dashboard, wiki, sprint, game, minecraft
`

const WORK_AND_MONEY = `
  cv, resume, cover letter, portfolio, essay, thesis, dissertation, manuscript, chapter, article,
  report, draft, proposal, references, homework, assignment, exam, class, course, lecture, research,
  project, meeting, agenda, interview, client, customer, team, staff, job, business, contract,
  schedule, plan, list, planner, tasks, branch, journal, finish paper, finish book, work on paper,
  work on book, quarters, coupons, budget, finances, money, cash, bank, debt, loan, overdraft,
  mortgage, rent, lease, credit, card, balance, tax, invoice, bill, payment, fee, expenses, pension,
  insurance, warranty, registration, license, licence, permit, visa, passport, customs,
  subscription, quote, estimate, deposit, refund, sale, sales, mot, office hours, time sheet,
  cheat sheet, appointment, appt, booking, reservation, flight, hotel, transport, delivery,
  funds, savings
`

const BODY_AND_MIND = `
  teeth, tooth, dentist, dental, hygienist, retainer, dentures, face, skin, pores, acne, ears, eyes,
  nose, sinuses, throat, hands, feet, nails, wash hair, wash my hair, beard, shave, legs, wig,
  braces, invisalign, bangs, eyebrows, body, myself, wound, piercing, tattoo, colon, doctor, vet,
  prescription, supplement, vitamins, iron pills, tablets, levels, blood, diet, eating, recipe,
  workout, exercises, yoga, jerk, pelvic, mind, thoughts, life, act, feelings, conscience, name,
  language, slate, misunderstanding, confusion, differences, details, kinks, priorities, goals,
  ideas, skills, childcare,
  have a shower, have a bath
`

const OCCASIONS = `
  wedding, birthday, baby shower, bridal, funeral, event, reunion, conference, fundraiser, playdate,
  date, carpool, gift, present, concert, club, show, beach, park, river, volunteer, blood drive,
  iron man
`

const SERVICES_AND_SHOPPING = `
  dry cleaning, dry clean, dry cleaner, cleaner, maid, housekeeper, lady, guy, man, plumber,
  electrician, landlord, contractor, service, repair, repairman, replacement, installation, remodel,
  renovation, chimney, detergent, softener, liquid, powder, gel, pods, wipes, remover, killer,
  dish soap, laundry soap, paper towels, paper plates, dryer sheets, trash bags, garbage bags,
  bin bags, bin liners, vacuum bags, mop heads, oil, tires, tyres, gas, amazon, costco, walmart,
  target, ikea, tesco, ebay, chicken, meat, turkey, rice, fruit, lettuce, mask, pads, dust pan,
  refills, belt, sealer, bucket, attachment, organizer, organiser, rental, gun, rifle, glasses,
  lenses,
  sanitizer, furniture polish, shoe polish, wipers
`

export const NOT_HOUSEWORK = [
  ON_A_SCREEN,
  WORK_AND_MONEY,
  BODY_AND_MIND,
  OCCASIONS,
  SERVICES_AND_SHOPPING,
].flatMap(list)
