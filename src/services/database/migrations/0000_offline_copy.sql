CREATE TABLE `documents` (
	`account_id` text NOT NULL,
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`group_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`child_id` text,
	`data` text,
	`server_data` text,
	PRIMARY KEY(`account_id`, `collection`, `id`)
);
--> statement-breakpoint
CREATE INDEX `documents_by_group` ON `documents` (`account_id`,`collection`,`group_key`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `outbox_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` text NOT NULL,
	`collection` text NOT NULL,
	`document_id` text NOT NULL,
	`child_id` text,
	`operation` text NOT NULL,
	`payload` text NOT NULL,
	`revision` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_entries_by_document` ON `outbox_entries` (`account_id`,`collection`,`document_id`);