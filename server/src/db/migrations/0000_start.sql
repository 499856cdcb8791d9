CREATE TABLE "activity" (
	"id" uuid PRIMARY KEY NOT NULL,
	"book_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"position" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"by_staff" boolean NOT NULL,
	"entity_id" uuid NOT NULL,
	"applied" boolean NOT NULL,
	"action" text NOT NULL,
	"entity" text NOT NULL,
	"at" text NOT NULL,
	"details" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"change_count" bigint DEFAULT 0 NOT NULL,
	"amount_count" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "erased_books" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"book_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"perms" jsonb NOT NULL,
	"status" text NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone,
	CONSTRAINT "members_codeHash_unique" UNIQUE("code_hash"),
	CONSTRAINT "members_bookId_email_unique" UNIQUE("book_id","email")
);
--> statement-breakpoint
CREATE TABLE "permissions" (
	"entity" text NOT NULL,
	"action" text NOT NULL,
	"needs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"book_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"entity" text NOT NULL,
	"writer" text,
	"had_party" boolean DEFAULT false NOT NULL,
	"staff_id" text,
	"payload" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"reset_code_hash" text,
	"reset_expires_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_book_id_version_index" ON "activity" USING btree ("book_id","version");--> statement-breakpoint
CREATE INDEX "activity_book_id_user_id_version_index" ON "activity" USING btree ("book_id","user_id","version") WHERE by_staff;--> statement-breakpoint
CREATE INDEX "books_owner_id_index" ON "books" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "records_book_id_entity_had_party_version_index" ON "records" USING btree ("book_id","entity","had_party","version");--> statement-breakpoint
CREATE INDEX "records_book_id_staff_id_version_index" ON "records" USING btree ("book_id","staff_id","version") WHERE staff_id is not null;--> statement-breakpoint
CREATE INDEX "records_categoryId_index" ON "records" USING btree (((payload->>'categoryId')::uuid)) WHERE payload->>'categoryId' is not null and payload->>'deletedAt' is null;--> statement-breakpoint
CREATE INDEX "records_partyId_index" ON "records" USING btree (((payload->>'partyId')::uuid)) WHERE payload->>'partyId' is not null and payload->>'deletedAt' is null;--> statement-breakpoint
CREATE INDEX "records_loanId_index" ON "records" USING btree (((payload->>'loanId')::uuid)) WHERE payload->>'loanId' is not null and payload->>'deletedAt' is null;--> statement-breakpoint
CREATE INDEX "records_billId_index" ON "records" USING btree (((payload->>'billId')::uuid)) WHERE payload->>'billId' is not null and payload->>'deletedAt' is null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");