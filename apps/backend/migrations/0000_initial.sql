CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"nickname" text,
	"language" text DEFAULT 'ko' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "animals" (
	"notice_no" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"breed" text NOT NULL,
	"found_date" date NOT NULL,
	"notice_start" date,
	"notice_end" date,
	"status" text NOT NULL,
	"other_outcome" text,
	"region_code" text,
	"photo_sources" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wishlist_items" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wishlist_items_user_id_notice_no_pk" PRIMARY KEY("user_id","notice_no")
);
--> statement-breakpoint
CREATE TABLE "wishlist_receipts" (
	"user_id" text NOT NULL,
	"notice_no" text NOT NULL,
	"device" text NOT NULL,
	"sequence" bigint NOT NULL,
	"refused" boolean NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "wishlist_receipts_user_id_notice_no_device_pk" PRIMARY KEY("user_id","notice_no","device")
);
--> statement-breakpoint
CREATE TABLE "wishlists" (
	"user_id" text PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_items" ADD CONSTRAINT "wishlist_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_items" ADD CONSTRAINT "wishlist_items_notice_no_animals_notice_no_fk" FOREIGN KEY ("notice_no") REFERENCES "public"."animals"("notice_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlist_receipts" ADD CONSTRAINT "wishlist_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishlists" ADD CONSTRAINT "wishlists_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "wishlist_items_by_animal" ON "wishlist_items" USING btree ("notice_no");