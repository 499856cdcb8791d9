CREATE TABLE `dayTotals` (
	`bookId` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`flag` text NOT NULL,
	`categoryId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`bookId`, `date`, `type`, `flag`, `categoryId`)
);
--> statement-breakpoint
CREATE TABLE `dueTotals` (
	`bookId` text NOT NULL,
	`agesFrom` text NOT NULL,
	`toCollect` integer NOT NULL,
	`toPay` integer NOT NULL,
	PRIMARY KEY(`bookId`, `agesFrom`)
);
--> statement-breakpoint
CREATE TABLE `ledgerLines` (
	`bookId` text NOT NULL,
	`partyId` text NOT NULL,
	`date` text NOT NULL,
	`id` text NOT NULL,
	`gave` integer NOT NULL,
	`got` integer NOT NULL,
	`open` integer NOT NULL,
	`agesFrom` text,
	`due` text NOT NULL,
	`settlesId` text,
	`source` text NOT NULL,
	`kind` text NOT NULL,
	`method` text,
	`reference` text NOT NULL,
	`note` text NOT NULL,
	`foldedText` text NOT NULL,
	PRIMARY KEY(`bookId`, `partyId`, `date`, `id`)
);
--> statement-breakpoint
CREATE INDEX `ledgerLines_naming` ON `ledgerLines` (`partyId`,`settlesId`) WHERE "settlesId" is not null;--> statement-breakpoint
CREATE INDEX `ledgerLines_dueBeforeDate` ON `ledgerLines` (`partyId`,`agesFrom`) WHERE "agesFrom" < "date";--> statement-breakpoint
CREATE TABLE `billPayments` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`billId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`paidOn` text NOT NULL,
	`forDueDate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`name` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`dueDate` text NOT NULL,
	`repeat` text NOT NULL,
	`remindDaysBefore` integer NOT NULL,
	`active` integer NOT NULL,
	`categoryId` text
);
--> statement-breakpoint
CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`ownerId` text,
	`createdAt` text NOT NULL,
	`color` text NOT NULL,
	`logo` text,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`address` text NOT NULL,
	`taxNumber` text NOT NULL,
	`termsDays` integer,
	`paymentInstructions` text NOT NULL,
	`paymentLink` text NOT NULL,
	`yearStartMonth` integer NOT NULL,
	`closedThrough` text,
	`archived` integer NOT NULL,
	`sample` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`categoryId` text NOT NULL,
	`period` text NOT NULL,
	`limitMinor` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`color` text NOT NULL,
	`preset` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_book` ON `categories` (`bookId`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`name` text NOT NULL,
	`targetMinor` integer NOT NULL,
	`targetDate` text,
	`mode` text NOT NULL,
	`manualSavedMinor` integer NOT NULL,
	`startDate` text
);
--> statement-breakpoint
CREATE TABLE `ledgerEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`partyId` text NOT NULL,
	`direction` text NOT NULL,
	`kind` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`reference` text NOT NULL,
	`dueDate` text,
	`settlesId` text,
	`method` text
);
--> statement-breakpoint
CREATE INDEX `ledgerEntries_book` ON `ledgerEntries` (`bookId`,`date`);--> statement-breakpoint
CREATE TABLE `loans` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`direction` text NOT NULL,
	`counterparty` text NOT NULL,
	`principalMinor` integer NOT NULL,
	`startDate` text NOT NULL,
	`dueDate` text,
	`remindDaysBefore` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `parties` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`contact` text,
	`email` text NOT NULL,
	`address` text NOT NULL,
	`taxNumber` text NOT NULL,
	`termsDays` integer,
	`creditLimitMinor` integer,
	`language` text,
	`note` text NOT NULL,
	`archived` integer NOT NULL,
	`foldedName` text NOT NULL,
	`phoneDigits` text NOT NULL,
	`balance` integer DEFAULT 0 NOT NULL,
	`oldestDue` text,
	`lastDate` text,
	`edgeDate` text DEFAULT '~' NOT NULL,
	`edgeId` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `parties_name` ON `parties` (`bookId`,`foldedName`);--> statement-breakpoint
CREATE TABLE `partyNotices` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`partyId` text NOT NULL,
	`kind` text NOT NULL,
	`madeAt` text NOT NULL,
	`date` text NOT NULL,
	`balance` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `partyNotices_party` ON `partyNotices` (`bookId`,`partyId`,`kind`,`madeAt`);--> statement-breakpoint
CREATE TABLE `repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`loanId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`version` integer,
	`type` text NOT NULL,
	`flag` text,
	`amountMinor` integer NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`reference` text NOT NULL,
	`dueDate` text,
	`settlesId` text,
	`paidMinor` integer,
	`categoryId` text,
	`partyId` text,
	`foldedText` text NOT NULL,
	`open` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_list` ON `transactions` (`bookId`,`date`,`id`,`foldedText`,`amountMinor`,`open`,`type`,`flag`,`categoryId`,`partyId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `activity` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text NOT NULL,
	`userId` text,
	`action` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`at` text NOT NULL,
	`details` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activity_book` ON `activity` (`bookId`,`at`,`id`);--> statement-breakpoint
CREATE TABLE `bookAccess` (
	`bookId` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`perms` text NOT NULL,
	`readOnly` integer NOT NULL,
	`members` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notSaved` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`bookId` text NOT NULL,
	`bookName` text NOT NULL,
	`currency` text,
	`entity` text NOT NULL,
	`action` text NOT NULL,
	`record` text NOT NULL,
	`details` text NOT NULL,
	`names` text NOT NULL,
	`reason` text NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notSaved_id_unique` ON `notSaved` (`id`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`changeId` text NOT NULL,
	`bookId` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`currency` text,
	`carried` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_record` ON `outbox` (`recordId`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`cursor` text
);
